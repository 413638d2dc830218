export const membership = {
  status: {
    active: 'Active',
    frozen: 'Frozen',
    freezePending: 'Freeze pending',
    expired: 'Expired',
    cancelled: 'Cancelled',
  },
  renewsOn: 'Renews {{date}}',
  endsOn: 'Ends {{date}}',
} as const;
