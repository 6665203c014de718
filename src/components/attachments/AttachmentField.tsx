import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, useWindowDimensions } from 'react-native';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useSheet } from '@/components/ui/useSheet';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { useTheme } from '@/lib/theme/useTheme';

import { AttachmentCard } from './AttachmentCard';
import { PickerFailureNotice } from './PickerFailureNotice';
import type { AttachmentPicker } from './useAttachmentPicker';

// At a large text size the three tiles no longer fit side by side, and wrap.
const MIN_TILE_WIDTH = 84;

const SOURCES = [
  { source: 'camera', icon: Camera },
  { source: 'photos', icon: ImageIcon },
  { source: 'pdf', icon: FileText },
] as const;

interface AttachmentFieldProps {
  label: string;
  /** Shown while there is no file. */
  hint?: string;
  fileUri: string | null;
  picker: AttachmentPicker;
  onRemove: () => void;
}

export function AttachmentField({
  label,
  hint,
  fileUri,
  picker,
  onRemove,
}: AttachmentFieldProps): ReactElement {
  const { t } = useTranslation('attachments');
  const { colors } = useTheme();
  const styles = useStyles();
  const sheet = useSheet();
  const { fontScale } = useWindowDimensions();

  const actions = SOURCES.map(({ source, icon }) => ({
    icon,
    label: t(`sources.${source}`),
    onPress: () => picker.openSource(source),
  }));

  function renderContent(): ReactElement {
    if (picker.isBusy) {
      return (
        <Card aria-live="polite" style={styles.tile}>
          <ActivityIndicator aria-hidden color={colors.primary} />
          <Text variant="label" color="secondary">
            {picker.progress ? t('preparingPhoto', picker.progress) : t('preparing')}
          </Text>
        </Card>
      );
    }

    if (fileUri) {
      return <AttachmentCard fileUri={fileUri} onReplace={sheet.open} onRemove={onRemove} />;
    }

    return (
      <Row gap="md" align="stretch" wrap>
        {actions.map((action) => (
          <Card
            key={action.label}
            onPress={action.onPress}
            style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
          >
            <Icon icon={action.icon} size={22} color="primary" />
            <Text variant="label" color="primary">
              {action.label}
            </Text>
          </Card>
        ))}
      </Row>
    );
  }

  return (
    <>
      {picker.failure && <PickerFailureNotice {...picker.failure} />}
      <Field isOptional label={label} hint={fileUri ? undefined : hint}>
        {renderContent()}
      </Field>
      <ActionSheet {...sheet.props} title={t('replaceTitle')} actions={actions} />
    </>
  );
}

const useStyles = createThemedStyles(() => ({
  tile: {
    flexGrow: 1,
    minHeight: 92,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
