export const documents = {
  share: 'Share',
  unreadableTitle: 'This file can’t be shown',
  unreadableMessage: 'Share it to open it in another app.',
} as const;
