import {StyleSheet, View} from 'react-native';
import {radii, spacing, type Tone, toneColors} from '../theme';
import Icon, {type IconName} from './Icon';
import Text from './Text';
import Touchable from './Touchable';

export const TONE_ICONS: Record<Tone, IconName> = {
  good: 'check-circle-outline',
  warning: 'alert-outline',
  bad: 'alert-circle-outline',
  info: 'information-outline',
  neutral: 'information-outline',
};

interface Props {
  tone: Tone;
  message: string;
  icon?: IconName;
  /** The size for inside a card. */
  isCompact?: boolean;
  onPress?(): void;
}

const Notice = ({
  tone,
  message,
  icon = TONE_ICONS[tone],
  isCompact,
  onPress,
}: Props): React.JSX.Element => {
  const {text, fill} = toneColors[tone];
  const noticeStyle = [
    styles.notice,
    isCompact && styles.compact,
    {backgroundColor: fill},
  ];
  const content = (
    <>
      <Icon name={icon} size={isCompact ? 20 : 24} color={text} />
      <Text
        variant={onPress || isCompact ? 'label' : 'body'}
        color={text}
        style={styles.message}>
        {message}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={noticeStyle}>
      {content}
      <Icon name="chevron-right" color={text} />
    </Touchable>
  ) : (
    <View aria-live="polite" style={noticeStyle}>
      {content}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.gap,
    borderRadius: radii.card,
  },
  compact: {gap: spacing.sm, paddingVertical: spacing.sm},
  message: {flex: 1},
});

export default Notice;
