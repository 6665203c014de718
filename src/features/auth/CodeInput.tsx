import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Column } from '@/components/ui/Column';
import { InputFrame } from '@/components/ui/InputFrame';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/lib/theme/useTheme';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  label: string;
  value: string;
  onChange: (code: string) => void;
  isInvalid: boolean;
  isReadOnly: boolean;
}

/** One invisible input over six cells, so that typing, pasting and autofill all work as in a plain field. */
export function CodeInput({
  label,
  value,
  onChange,
  isInvalid,
  isReadOnly,
}: CodeInputProps): ReactElement {
  const { colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <Row aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <Column key={index} flex={1}>
            <InputFrame
              isFocused={isFocused && !isReadOnly && index === value.length}
              isInvalid={isInvalid}
            >
              <View style={styles.cell}>
                <Text variant="figure" maxFontSizeMultiplier={1.5}>
                  {value[index]}
                </Text>
              </View>
            </InputFrame>
          </Column>
        ))}
      </Row>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        readOnly={isReadOnly}
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance={colorScheme}
        autoFocus
        // `caretHidden` would also disable the Paste menu on Android.
        selectionColor="transparent"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { columnGap: 6 },
  cell: { flex: 1, height: 50, alignItems: 'center', justifyContent: 'center' },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
