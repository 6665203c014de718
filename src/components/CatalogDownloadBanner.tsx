import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useCatalog, useCatalogSync } from '@/data/catalog/useCatalog';
import { useIsOnline } from '@/data/sync/useIsOnline';
import { useFormatters } from '@/lib/format/useFormatters';

/** Shows the progress of the catalog's first download while it runs. */
export function CatalogDownloadBanner(): ReactElement | null {
  const { t } = useTranslation('catalog');
  const { formatNumber } = useFormatters();
  const { index, isLoaded, isComplete, totalCount } = useCatalog();
  const { error } = useCatalogSync();
  const isOnline = useIsOnline();
  const title = t('download.title');

  if (!isLoaded || isComplete || error || !isOnline) {
    return null;
  }
  if (!totalCount) {
    return <Banner tone="primary" icon={CloudDownload} title={title} />;
  }

  // An import during the download can add courses beyond the first page's count.
  const downloadedCount = Math.min(index.coursesById.size, totalCount);
  const message = t('download.progress', {
    downloaded: formatNumber(downloadedCount),
    total: formatNumber(totalCount),
  });

  return (
    <Banner tone="primary" icon={CloudDownload} title={title} message={message}>
      <ProgressBar value={downloadedCount} max={totalCount} label={title} />
    </Banner>
  );
}
