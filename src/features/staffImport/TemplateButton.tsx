import Download from 'lucide-react-native/icons/download';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportKind } from '@/api/imports';
import { Button } from '@/components/ui/Button';
import { useErrorToast } from '@/components/useErrorToast';
import { runExport } from '@/data/export/runExport';
import { useLanguage } from '@/lib/i18n/useLanguage';
import { useServices } from '@/platform/ServicesContext';

import { buildImportTemplate } from './importTemplate';

export function TemplateButton({ kind }: { kind: ImportKind }): ReactElement {
  const { t } = useTranslation('staffImport');
  const { exporter } = useServices();
  const language = useLanguage();
  const showErrorToast = useErrorToast();
  const [isSharing, setIsSharing] = useState(false);

  async function shareTemplate(): Promise<void> {
    const path = `pentad-${kind}-template.csv`;

    setIsSharing(true);
    await runExport(exporter, async (directory) => {
      await directory.writeText(path, buildImportTemplate(kind, t, language));
      await directory.shareFile(path, 'text/csv');
    }).catch(showErrorToast);
    setIsSharing(false);
  }

  return (
    <Button
      variant="tinted"
      icon={Download}
      label={t('template.action')}
      isLoading={isSharing}
      onPress={shareTemplate}
    />
  );
}
