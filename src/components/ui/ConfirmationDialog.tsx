import * as AlertDialog from '@rn-primitives/alert-dialog';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { getOverlaySurface } from '@/lib/theme/surfaces';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { IconTile } from './IconTile';
import type { ConfirmationOptions } from './OverlayContext';
import { MAX_FONT_SCALE } from './Text';
import { useModalRegistration } from './useModalRegistration';

export const CONFIRMATION_PORTAL_HOST = 'confirmation';

interface ConfirmationDialogProps extends ConfirmationOptions {
  onResolve: (isConfirmed: boolean) => void;
}

export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  icon,
  isDestructive,
  onResolve,
}: ConfirmationDialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const tone = isDestructive ? 'danger' : 'primary';

  useModalRegistration(true, () => onResolve(false));

  return (
    <AlertDialog.Root open onOpenChange={() => onResolve(false)}>
      <AlertDialog.Portal hostName={CONFIRMATION_PORTAL_HOST}>
        <AlertDialog.Overlay style={styles.scrim}>
          <AlertDialog.Content style={styles.dialog}>
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
              <IconTile
                icon={icon ?? (isDestructive ? TriangleAlert : Info)}
                tone={tone}
                size={52}
              />
              <AlertDialog.Title
                role="heading"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={styles.title}
              >
                {title}
              </AlertDialog.Title>
              <AlertDialog.Description
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={styles.message}
              >
                {message}
              </AlertDialog.Description>
            </ScrollView>
            <ButtonRow>
              <Button
                variant="secondary"
                label={cancelLabel ?? t('actions.cancel')}
                onPress={() => onResolve(false)}
              />
              <Button variant={tone} label={confirmLabel} onPress={() => onResolve(true)} />
            </ButtonRow>
          </AlertDialog.Content>
        </AlertDialog.Overlay>
      </AlertDialog.Portal>
    </AlertDialog.Root>
  );
}

const useStyles = createThemedStyles((theme) => {
  const { colors, radii, spacing, typography } = theme;

  return {
    scrim: {
      position: 'absolute',
      inset: 0,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.xl,
      paddingVertical: spacing.huge,
      backgroundColor: colors.scrim,
    },
    dialog: {
      ...getOverlaySurface(theme),
      width: '100%',
      maxWidth: 400,
      maxHeight: '100%',
      gap: spacing.xl,
      padding: spacing.xl,
      borderRadius: radii.summary,
    },
    content: { alignItems: 'center', gap: spacing.sm },
    title: {
      ...typography.section,
      alignSelf: 'stretch',
      marginTop: spacing.xs,
      color: colors.text,
      textAlign: 'center',
    },
    message: {
      ...typography.body,
      alignSelf: 'stretch',
      color: colors.textSecondary,
      textAlign: 'center',
    },
  };
});
