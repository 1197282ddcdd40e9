import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, View } from 'react-native';

import {
  colors,
  fonts,
  IconButton,
  MAX_FONT_SCALE,
  radii,
  sizes,
  useWindowLayout,
} from '../../../ui';
import { formatEditableNumber, parseNumber } from './numberText';

const MAX_INPUT_LENGTH = 6;
/** A field with a higher `max` is wider. */
const MAX_NARROW_VALUE = 40;
const NARROW_INPUT_WIDTH = 44;
const WIDE_INPUT_WIDTH = 68;
/** On iOS, only this keyboard has a minus sign. */
const SIGNED_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export interface StepperProps {
  label: string;
  value: number;
  /** The buttons stay within these bounds. A typed number is passed on, for the rules to judge. */
  bounds: { min: number; max: number; step?: number };
  onChange: (value: number) => void;
}

/** A number that the player steps through or types. */
export function Stepper({ label, value, bounds, onChange }: StepperProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowLayout();
  const { min, max, step = 1 } = bounds;
  const [typedText, setTypedText] = useState<string | null>(null);
  // Reset can change the value while the field has the focus.
  const isTypedTextCurrent = typedText !== null && (parseNumber(typedText) ?? value) === value;
  const isPlainInteger = min >= 0 && Number.isInteger(step);
  const valueText = formatEditableNumber(value);
  const inputWidth = max > MAX_NARROW_VALUE ? WIDE_INPUT_WIDTH : NARROW_INPUT_WIDTH;

  function changeText(text: string): void {
    setTypedText(text);
    const typedValue = parseNumber(text);
    if (typedValue !== null) onChange(typedValue);
  }

  function stepTo(nextValue: number): void {
    setTypedText(null);
    onChange(Math.min(max, Math.max(min, nextValue)));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        accessibilityLabel={t('editor.decrease', { setting: label })}
        aria-valuetext={valueText}
        disabled={value <= min}
        onPress={() => stepTo((Math.ceil(value / step) - 1) * step)}
      />
      <TextInput
        accessibilityLabel={label}
        value={isTypedTextCurrent ? typedText : valueText}
        keyboardType={isPlainInteger ? 'number-pad' : SIGNED_KEYBOARD}
        keyboardAppearance="dark"
        returnKeyType="done"
        disableFullscreenUI
        selectTextOnFocus
        maxLength={MAX_INPUT_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        selectionColor={colors.accent}
        onChangeText={changeText}
        onBlur={() => setTypedText(null)}
        style={[styles.input, { width: inputWidth * Math.max(1, fontScale) }]}
      />
      <IconButton
        icon={Plus}
        accessibilityLabel={t('editor.increase', { setting: label })}
        aria-valuetext={valueText}
        disabled={value >= max}
        onPress={() => stepTo((Math.floor(value / step) + 1) * step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  input: {
    height: sizes.touchTarget,
    padding: 0,
    color: colors.textPrimary,
    fontFamily: fonts.extraBold,
    fontSize: 19,
    textAlign: 'center',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
