import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useErrorMessage } from '@/components/useErrorMessage';
import { useCatalog, useCatalogSync } from '@/data/catalog/useCatalog';
import { useIsOnline } from '@/data/sync/useIsOnline';

/** Says that the listed courses may be out of date, and why. */
export function SavedCopyBanner(): ReactElement | null {
  const { t } = useTranslation(['catalog', 'sync']);
  const { index, isComplete } = useCatalog();
  const { error } = useCatalogSync();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();

  if (index.coursesById.size === 0 || (isOnline && !error)) {
    return null;
  }

  const cause = isOnline ? getErrorMessage(error) : t('sync:banner.offline');

  return (
    <Banner
      icon={isOnline ? undefined : CloudOff}
      title={t('savedCopy')}
      message={isComplete ? cause : t('download.partial', { cause })}
    />
  );
}
