import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps, type TextStyle } from 'react-native';

import { Text } from './Text';
import { colors, fonts, MAX_FONT_SCALE, radii, sizes, spacing } from './tokens';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  /** Keeps the label for screen readers only, for a search field. */
  isLabelHidden?: boolean;
  errorMessage?: string;
  icon?: LucideIcon;
  /** Rendered inside the field, after the text. */
  accessory?: ReactNode;
  /** Makes the field multiline, and at least this many lines high. */
  lineCount?: number;
}

const LINE_HEIGHT = 22;

function getMultilineStyle(lineCount: number): TextStyle {
  return {
    minHeight: lineCount * LINE_HEIGHT + 2 * spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    paddingRight: spacing.md,
    textAlignVertical: 'top',
  };
}

export function TextField({
  label,
  isLabelHidden = false,
  errorMessage,
  icon: Icon,
  accessory,
  lineCount,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const hasError = errorMessage !== undefined;

  return (
    <View style={styles.container}>
      {!isLabelHidden && (
        <Text variant="overline" color="textMuted">
          {label}
        </Text>
      )}
      <View style={[styles.field, isFocused && styles.focused, hasError && styles.invalid]}>
        {Icon && <Icon size={sizes.icon} color={colors.textMuted} />}
        <TextInput
          accessibilityLabel={label}
          keyboardAppearance="dark"
          disableFullscreenUI
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          onFocus={() => {
            setIsFocused(true);
          }}
          onBlur={() => {
            setIsFocused(false);
          }}
          multiline={lineCount !== undefined}
          style={[styles.input, lineCount !== undefined && getMultilineStyle(lineCount)]}
          {...inputProps}
        />
        {accessory}
      </View>
      {hasError && (
        <Text variant="caption" color="danger" role="alert">
          {errorMessage}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    color: colors.textPrimary,
    fontFamily: fonts.medium,
    fontSize: 17,
    // The field's border already shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
