import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';
import Text from '../../components/Text';
import {colors, toneColors} from '../../theme';
import {formatCount} from './format';

const SIZE = 168;
const STROKE_WIDTH = 10;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: CENTER,
  cy: CENTER,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};
const FILL_TIMING = {duration: 700};
/** The ring grows with its text, up to the width of the smallest phone. */
const MAX_SCALE = 1.7;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface Props {
  /** Undefined when today has no data. */
  steps: number | undefined;
  goal: number;
  hint?: string;
}

const ProgressArc = ({fraction}: {fraction: number}): React.JSX.Element => {
  const progress = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - progress.get()),
  }));
  useEffect(() => {
    progress.set(withTiming(fraction, FILL_TIMING));
  }, [progress, fraction]);
  return (
    <AnimatedCircle
      {...CIRCLE_PROPS}
      stroke={colors.ring}
      strokeLinecap="round"
      strokeDasharray={CIRCUMFERENCE}
      transform={`rotate(-90 ${CENTER} ${CENTER})`}
      animatedProps={animatedProps}
    />
  );
};

const StepRing = ({steps, goal, hint}: Props): React.JSX.Element => {
  const {t} = useTranslation();
  const size = SIZE * Math.min(useWindowDimensions().fontScale, MAX_SCALE);
  const fraction = Math.min((steps ?? 0) / goal, 1);
  const texts = {
    steps: steps === undefined ? t('activity.noValue') : formatCount(steps),
    goal: formatCount(goal),
  };
  const footnote = fraction === 1 ? t('activity.ring.goalReached') : hint;
  return (
    <View
      accessible
      role="img"
      aria-label={t(
        steps === undefined
          ? 'activity.ring.emptyLabel'
          : 'activity.ring.label',
        texts,
      )}
      style={[styles.ring, {width: size, height: size}]}>
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${SIZE} ${SIZE}`}
        style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE_PROPS} stroke={colors.track} />
        {fraction > 0 && <ProgressArc fraction={fraction} />}
      </Svg>
      <Text
        variant="display"
        color={toneColors.good.text}
        maxFontSizeMultiplier={MAX_SCALE}>
        {texts.steps}
      </Text>
      <Text variant="caption" maxFontSizeMultiplier={MAX_SCALE}>
        {t('activity.ring.ofGoal', texts)}
      </Text>
      {footnote !== undefined && (
        <Text
          variant="small"
          color={colors.primary}
          maxFontSizeMultiplier={MAX_SCALE}>
          {footnote}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});

export default StepRing;
