import BookOpen from 'lucide-react-native/icons/book-open';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Column } from '@/components/ui/Column';
import { IconTile } from '@/components/ui/IconTile';
import { PentadMark } from '@/components/ui/PentadMark';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/data/session/useSession';
import { spacing } from '@/lib/theme/tokens';

const BENEFITS = [
  { key: 'shortfall', icon: Target, tone: 'primary' },
  { key: 'catalog', icon: BookOpen, tone: 'event' },
  { key: 'support', icon: MessageCircle, tone: 'success' },
] as const;

export function WelcomeIntro(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { endReason } = useSession();
  const hasNotice = endReason === 'expired' || endReason === 'accountDeleted';

  return (
    <>
      <Column gap="sm" align="center">
        <PentadMark />
        <Text role="heading" variant="display">
          {t('common:appName')}
        </Text>
        <Text color="secondary" align="center">
          {t('tagline')}
        </Text>
      </Column>
      {endReason === 'expired' && (
        <Banner title={t('sessionExpired.title')} message={t('sessionExpired.message')} />
      )}
      {endReason === 'accountDeleted' && (
        <Banner
          tone="primary"
          title={t('accountDeleted.title')}
          message={t('accountDeleted.message')}
        />
      )}
      {!hasNotice && (
        <Column gap="md" style={styles.benefits}>
          {BENEFITS.map(({ key, icon, tone }) => (
            <Row key={key} gap="md">
              <IconTile icon={icon} tone={tone} />
              <Text variant="rowTitle" style={styles.benefitText}>
                {t(`benefits.${key}`)}
              </Text>
            </Row>
          ))}
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  benefits: { paddingLeft: spacing.lg, paddingVertical: spacing.xs },
  benefitText: { flex: 1 },
});
