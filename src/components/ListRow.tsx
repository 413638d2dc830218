import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';
import ActionRow from './ActionRow';
import Card from './Card';
import Text from './Text';
import Touchable from './Touchable';
import {useIsLargeText} from './useIsLargeText';

const MIN_CONTENT_WIDTH = 156;
/** A title longer than this gets more width before the action is placed beside it. */
const MAX_SHORT_TITLE_LENGTH = 30;
const MIN_LONG_CONTENT_WIDTH = 210;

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
  const isLargeText = useIsLargeText();
  const contentStyle = [styles.content, isLargeText && styles.wrapping];
  const minContentWidth =
    title.length > MAX_SHORT_TITLE_LENGTH
      ? MIN_LONG_CONTENT_WIDTH
      : MIN_CONTENT_WIDTH;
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
      <ActionRow minContentWidth={minContentWidth} action={action}>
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
      </ActionRow>
      {footer}
    </Card>
  );
};

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  wrapping: {flexWrap: 'wrap', rowGap: spacing.xs},
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  texts: {flex: 1, gap: 3},
});

export default ListRow;
