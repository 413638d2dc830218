export const documents = {
  title: 'Documents',
  issuedOn: 'Issued {{date}}',
  emptyTitle: 'No documents yet',
  emptyMessage: 'Agreements and letters from your gym will appear here.',
  share: 'Share',
  unreadableTitle: 'This file can’t be shown',
  unreadableMessage: 'Share it to open it in another app.',
} as const;
