import {colors} from '../../theme';

/** Returns a darker fill as `steps` nears `goal`. Only a reached goal gets the darkest. */
export const getStepShade = (
  steps: number | undefined,
  goal: number,
): string => {
  if (steps === undefined) {
    return colors.divider;
  }
  const [lightest, light, dark, darkest] = colors.chartShades;
  if (steps >= goal) {
    return darkest;
  }
  if (steps >= goal * 0.75) {
    return dark;
  }
  return steps >= goal * 0.5 ? light : lightest;
};
