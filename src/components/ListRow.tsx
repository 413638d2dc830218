import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {spacing} from '../theme';
import Card from './Card';
import Text from './Text';
import Touchable from './Touchable';

/** Below this width, at a font scale of 1, the action wraps under the content. */
const MIN_CONTENT_WIDTH = 140;

interface Props {
  title: string;
  /** Content beside the title, such as a pill. */
  badge?: ReactNode;
  subtitle?: string;
  leading?: ReactNode;
  /** Content at the end of the pressable area, such as an amount, a pill or a chevron. */
  trailing?: ReactNode;
  /** A control beside the pressable area. It wraps below when the row is too narrow. */
  action?: ReactNode;
  /** Content below the row, inside its card. */
  footer?: ReactNode;
  isTinted?: boolean;
  onPress?(): void;
}

/** A card with a title. `children` go under the subtitle. */
const ListRow = ({
  title,
  badge,
  subtitle,
  leading,
  trailing,
  action,
  footer,
  isTinted,
  onPress,
  children,
}: PropsWithChildren<Props>): React.JSX.Element => {
  const {fontScale} = useWindowDimensions();
  const contentStyle = [
    styles.content,
    {flexBasis: MIN_CONTENT_WIDTH * fontScale},
  ];
  const titleText = <Text variant="heading">{title}</Text>;
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        {badge ? (
          <View style={styles.titleRow}>
            {titleText}
            {badge}
          </View>
        ) : (
          titleText
        )}
        {subtitle !== undefined && <Text variant="caption">{subtitle}</Text>}
        {children}
      </View>
      {trailing}
    </>
  );
  return (
    <Card isTinted={isTinted}>
      <View style={styles.row}>
        {onPress ? (
          <Touchable
            onPress={() => onPress()}
            hitSlop={spacing.sm}
            style={contentStyle}>
            {content}
          </Touchable>
        ) : (
          <View style={contentStyle}>{content}</View>
        )}
        {action}
      </View>
      {footer}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  texts: {flex: 1, gap: 3},
});

export default ListRow;
