import {Text as NativeText, StyleSheet, type TextProps} from 'react-native';
import {colors, textVariants} from '../theme';

export const MAX_FONT_SCALE = 2;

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
    maxFontSizeMultiplier={MAX_FONT_SCALE}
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
