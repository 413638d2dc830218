import {Text as NativeText, StyleSheet, type TextProps} from 'react-native';
import {colors, textVariants} from '../theme';

export const MAX_FONT_SCALE = 2;
/** Keeps a four-digit amount on one line at a width of 320. */
const MAX_DISPLAY_FONT_SCALE = 1.5;

interface Props extends TextProps {
  variant?: keyof typeof textVariants;
  color?: string;
  isCentered?: boolean;
}

const Text = ({
  variant = 'body',
  color,
  isCentered,
  style,
  ...textProps
}: Props): React.JSX.Element => (
  <NativeText
    maxFontSizeMultiplier={
      variant === 'display' ? MAX_DISPLAY_FONT_SCALE : MAX_FONT_SCALE
    }
    {...textProps}
    style={[
      styles.base,
      textVariants[variant],
      color !== undefined && {color},
      isCentered && styles.centered,
      style,
    ]}
  />
);

const styles = StyleSheet.create({
  base: {color: colors.text, fontVariant: ['tabular-nums'], flexShrink: 1},
  centered: {textAlign: 'center'},
});

export default Text;
