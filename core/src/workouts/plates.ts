export const BAR_WEIGHT_KG = 20;

const PLATE_WEIGHTS_KG = [25, 20, 15, 10, 5, 2.5, 1.25, 0.5, 0.25];

/** Returns the plates on each side of the bar for `weightKg`, heaviest first. */
export const listPlatesPerSide = (weightKg: number): number[] => {
  const plates: number[] = [];
  let remainingKg = (weightKg - BAR_WEIGHT_KG) / 2;
  for (const plateKg of PLATE_WEIGHTS_KG) {
    while (remainingKg >= plateKg) {
      plates.push(plateKg);
      remainingKg -= plateKg;
    }
  }
  return plates;
};
