/** Returns the first name and last initial, which is all that other members see of `fullName`. */
export const getPublicName = (fullName: string): string => {
  const [firstName = '', ...otherNames] = fullName.trim().split(/\s+/);
  const initial = otherNames.at(-1)?.match(/\p{L}\p{M}*/u)?.[0];
  return initial ? `${firstName} ${initial.toUpperCase()}.` : firstName;
};
