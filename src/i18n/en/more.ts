export const more = {
  inbox: 'Inbox',
  reviewGym: 'Review the gym',
  notificationSettings: 'Notification settings',
  readOnlyHint: 'You can still read your billing and documents.',
  contactPhone: 'Phone',
  contactEmail: 'E-mail',
} as const;
