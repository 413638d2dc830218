export const more = {
  readOnlyHint: 'You can still read your billing and documents.',
  contactPhone: 'Phone',
  contactEmail: 'E-mail',
} as const;
