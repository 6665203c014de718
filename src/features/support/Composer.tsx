import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/ui/Column';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { Row } from '@/components/ui/Row';
import { MAX_LENGTHS } from '@/domain/fieldLimits';
import { countCodePoints } from '@/lib/countCodePoints';
import { sizes, spacing } from '@/lib/theme/tokens';

import { CharacterCounter } from './CharacterCounter';
import { useIsConsultant } from './useIsConsultant';

const MAX_INPUT_HEIGHT = 140;

interface ComposerProps {
  text: string;
  autoFocus?: boolean;
  onChangeText: (text: string) => void;
  /** Gets the trimmed text, which is within the length limits. */
  onSend: (body: string) => void;
}

export function Composer({ text, autoFocus, onChangeText, onSend }: ComposerProps): ReactElement {
  const { t } = useTranslation('support');
  const isConsultant = useIsConsultant();
  const body = text.trim();
  const isTooLong = countCodePoints(body) > MAX_LENGTHS.messageBody;

  return (
    <Column gap="xs">
      <CharacterCounter text={text} maxLength={MAX_LENGTHS.messageBody} />
      <Row gap="md" align="flex-end">
        <Column flex={1}>
          <Input
            multiline
            isRound
            autoFocus={autoFocus}
            aria-label={t('chat.label')}
            placeholder={t(isConsultant ? 'chat.replyPlaceholder' : 'chat.placeholder')}
            isInvalid={isTooLong}
            value={text}
            onChangeText={onChangeText}
            style={styles.input}
          />
        </Column>
        <View style={styles.sendButton}>
          <IconButton
            isRound
            variant="primary"
            icon={ArrowUp}
            label={t('chat.send')}
            isDisabled={body === '' || isTooLong}
            onPress={() => onSend(body)}
          />
        </View>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  input: { maxHeight: MAX_INPUT_HEIGHT, paddingHorizontal: spacing.lg },
  sendButton: { height: sizes.input, justifyContent: 'center' },
});
