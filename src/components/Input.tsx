import {type ReactNode, type Ref, useState} from 'react';
import {StyleSheet, TextInput, type TextInputProps, View} from 'react-native';
import {colors, fonts, radii, shadows, spacing} from '../theme';
import {MAX_FONT_SCALE} from './Text';

export interface InputProps extends TextInputProps {
  /** The name for screen readers. */
  label: string;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

const Input = ({
  label,
  isInvalid,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps): React.JSX.Element => {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}>
      {leading}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.placeholder}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
      />
      {trailing}
    </View>
  );
};

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.input,
    backgroundColor: colors.card,
    boxShadow: shadows.input,
  },
  focused: {borderColor: colors.primary},
  invalid: {borderColor: colors.danger},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 120,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});

export default Input;
