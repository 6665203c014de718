import { useMutation } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { FormScreen } from '@/components/ui/FormScreen';
import { Text } from '@/components/ui/Text';
import { useConfirmation } from '@/components/ui/useConfirmation';
import { useErrorMessage } from '@/components/useErrorMessage';
import { useAccount } from '@/data/account/useAccount';
import { useSession } from '@/data/session/useSession';
import { useIsOnline } from '@/data/sync/useIsOnline';

import { ConsultantDataSummary } from './ConsultantDataSummary';
import { ExportOffer } from './ExportOffer';
import { RecordCounts } from './RecordCounts';

export function AccountDeletionScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { email, role } = useAccount();
  const isOnline = useIsOnline();
  const requestConfirmation = useConfirmation();
  const getErrorMessage = useErrorMessage();
  const deletion = useMutation({ mutationFn: useSession().deleteAccount });
  const [isAcknowledged, setIsAcknowledged] = useState(false);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: Trash,
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage', { email }),
      confirmLabel: t('deletion.confirm'),
      cancelLabel: t('deletion.keep'),
      isDestructive: true,
    });

    if (isConfirmed) {
      deletion.mutate();
    }
  }

  return (
    <FormScreen
      title={t('deletion.title')}
      subtitle={email}
      fallbackHref="/settings"
      error={deletion.isError && isOnline ? getErrorMessage(deletion.error) : undefined}
      footer={
        <>
          <Checkbox
            label={t('deletion.acknowledge')}
            value={isAcknowledged}
            onChange={setIsAcknowledged}
          />
          <Button
            variant="danger"
            label={t('deletion.title')}
            isDisabled={!isAcknowledged || !isOnline}
            isLoading={deletion.isPending}
            onPress={confirmDeletion}
          />
        </>
      }
    >
      {!isOnline && (
        <Banner
          icon={CloudOff}
          title={t('deletion.offlineTitle')}
          message={t('deletion.offlineMessage')}
        />
      )}
      <Text color="secondary">{t('deletion.consequences')}</Text>

      {role === 'consultant' ? (
        <ConsultantDataSummary />
      ) : (
        <>
          <ExportOffer />
          <RecordCounts />
        </>
      )}
    </FormScreen>
  );
}
