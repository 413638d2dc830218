import type {PropsWithChildren} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {colors, radii, shadows, spacing} from '../theme';
import Touchable from './Touchable';

interface Props {
  /** The pale blue fill of a list row. */
  isTinted?: boolean;
  /** Makes the whole card a button. It must then contain no other control. */
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

const Card = ({
  isTinted,
  onPress,
  style,
  children,
}: PropsWithChildren<Props>): React.JSX.Element => {
  const cardStyle = [styles.card, isTinted && styles.tinted, style];
  return onPress ? (
    <Touchable onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
};

const styles = StyleSheet.create({
  card: {
    padding: spacing.md,
    gap: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  tinted: {backgroundColor: colors.row},
});

export default Card;
