import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import {
  buildCreditEntries,
  type CreditEntryBuilder,
  type CreditEntryOptions,
} from '@/domain/splitGroups';
import { useServices } from '@/platform/ServicesContext';

/** Returns a function that turns a draft into entries, with part labels in the app's language. */
export function useCreditEntryBuilder(): CreditEntryBuilder {
  const { t } = useTranslation('credits');
  const { createId } = useServices();

  return useCallback(
    (draft, id) => {
      const options: CreditEntryOptions = {
        createId,
        formatPartLabel: (partNumber, partCount) => t('split.partLabel', { partNumber, partCount }),
      };

      return buildCreditEntries(draft, options, id);
    },
    [createId, t],
  );
}
