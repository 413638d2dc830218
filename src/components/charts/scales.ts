const TARGET_INTERVAL_COUNT = 4;
const STEP_MULTIPLIERS = [1, 2, 5, 10];

export type Scale = (value: number) => number;

/** Maps `domain` linearly onto `range`. A domain of one value maps to the middle. */
export const createScale =
  (
    [domainStart, domainEnd]: [number, number],
    [rangeStart, rangeEnd]: [number, number],
  ): Scale =>
  value => {
    const fraction =
      domainStart === domainEnd
        ? 0.5
        : (value - domainStart) / (domainEnd - domainStart);
    return rangeStart + fraction * (rangeEnd - rangeStart);
  };

/** Returns at least two round integers, evenly spaced, that span `minValue` to `maxValue`. */
export const listAxisTicks = (minValue: number, maxValue: number): number[] => {
  const minStep = Math.max((maxValue - minValue) / TARGET_INTERVAL_COUNT, 1);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step =
    magnitude *
    (STEP_MULTIPLIERS.find(multiplier => multiplier * magnitude >= minStep) ??
      10);
  const firstIndex = Math.floor(minValue / step);
  const intervalCount = Math.max(Math.ceil(maxValue / step) - firstIndex, 1);
  return Array.from(
    {length: intervalCount + 1},
    (_value, index) => (firstIndex + index) * step,
  );
};

export const findNearestIndex = (
  values: readonly number[],
  target: number,
): number => {
  const distances = values.map(value => Math.abs(value - target));
  return distances.indexOf(Math.min(...distances));
};
