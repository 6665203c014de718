import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { Platform, TextInput, type TextInputProps, View } from 'react-native';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { useTheme } from '@/lib/theme/useTheme';

import { Icon, type IconComponent } from './Icon';
import { InputFrame } from './InputFrame';
import { MAX_FONT_SCALE } from './Text';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconComponent;
  trailing?: ReactNode;
  isInvalid?: boolean;
  isRound?: boolean;
}

/** An inset text input without a visible label. `style` applies to the TextInput. */
export function Input({
  icon,
  trailing,
  isInvalid,
  isRound,
  onFocus,
  onBlur,
  style,
  ...props
}: InputProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <InputFrame isFocused={isFocused} isInvalid={isInvalid} isRound={isRound}>
      {icon && (
        <View style={styles.icon}>
          <Icon icon={icon} size={18} />
        </View>
      )}
      <TextInput
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        selectionHandleColor={colors.primary}
        // iOS derives its cursor and a translucent highlight from this colour. Android fills the highlight with it.
        selectionColor={Platform.OS === 'ios' ? colors.primary : colors.planned}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, Boolean(trailing) && styles.inputWithTrailing, style]}
        {...props}
      />
      {trailing}
    </InputFrame>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, typography }) => ({
  icon: { paddingLeft: spacing.md },
  input: {
    ...typography.input,
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: spacing.md,
    color: colors.text,
    // InputFrame draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  inputWithTrailing: { paddingRight: 0 },
}));
