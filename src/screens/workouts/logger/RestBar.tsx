import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {useSession} from '../../../contexts/SessionContext';
import {REST_STEP_SECONDS} from '../../../stores/workouts/restTimer';
import {colors, radii, shadows, spacing} from '../../../theme';
import {MAX_COLUMN_FONT_SCALE} from '../editor/SetColumns';
import {formatClock, formatStep} from '../format';
import {useSecondsUntil} from './clockHooks';

const RestButtons = memo((): React.JSX.Element => {
  const {t} = useTranslation();
  const {adjustRest, skipRest} = useSession().workouts.restTimer;
  const buttons = [
    ...[-REST_STEP_SECONDS, REST_STEP_SECONDS].map(step => ({
      label: t('workouts.rest.step', {step: formatStep(step)}),
      onPress: () => adjustRest(step),
    })),
    {label: t('workouts.rest.skip'), onPress: skipRest},
  ];
  return (
    <View style={styles.buttons}>
      {buttons.map(({label, onPress}) => (
        <Touchable key={label} onPress={onPress} style={styles.button}>
          <Text
            variant="strong"
            maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
            color={colors.onPrimary}
            isCentered>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
});

/** Hidden while the keyboard is up, which leaves little height for the set row. */
const RestBar = (): React.JSX.Element | null => {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const endsAtMs = useStore(
    useSession().workouts.drafts.active,
    ({draft, selection}) =>
      selection?.isTyping ? 0 : (draft?.rest?.endsAtMs ?? 0),
  );
  const remainingSeconds = useSecondsUntil(endsAtMs);
  if (remainingSeconds === 0) {
    return null;
  }
  return (
    <View style={[styles.bar, {marginBottom: insets.bottom + spacing.md}]}>
      <Icon name="timer-sand" color={colors.onPrimary} />
      <Text
        variant="figure"
        role="timer"
        maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
        color={colors.onPrimary}
        style={styles.time}>
        {t('workouts.rest.remaining', {time: formatClock(remainingSeconds)})}
      </Text>
      <RestButtons />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    marginTop: -spacing.sm,
    marginHorizontal: -6,
    padding: spacing.gap,
    borderRadius: radii.card,
    backgroundColor: colors.darkCard,
    boxShadow: shadows.floating,
  },
  time: {flexGrow: 1},
  buttons: {flexDirection: 'row', gap: 6},
  button: {
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.darkCardControl,
  },
});

export default RestBar;
