import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/apiError';
import { StorageError } from '@/data/storage/scopedStorage';

/** Returns a function that describes any thrown value in the user's language. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors');

  return useCallback(
    (error) => {
      if (error instanceof StorageError) {
        return t('storage');
      }
      if (!(error instanceof ApiError)) {
        return t('unknown');
      }
      if (error.kind === 'network') {
        return t('network');
      }

      // A newer server may send a code that this version has no text for.
      return error.code ? t([`codes.${error.code}`, 'unknown']) : t('server');
    },
    [t],
  );
}
