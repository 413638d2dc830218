export const notifications = {
  inbox: {
    title: 'Inbox',
    unreadLabel: 'Inbox, {{count}} unread',
    unread: 'Unread',
    unreadCount_zero: 'All read',
    unreadCount_one: '{{count}} unread',
    unreadCount_other: '{{count}} unread',
    markAllRead: 'Mark all read',
    emptyTitle: 'No messages yet',
    emptyMessage:
      'Class reminders, payments and news from your gym will appear here.',
  },
  settings: {
    title: 'Notification settings',
    reminders: {label: 'Class reminders', hint: 'Before each class you book'},
    payments: {label: 'Payments', hint: 'Invoices and wallet activity'},
    announcements: {label: 'Announcements', hint: 'News from your gym'},
    leadTime: 'Remind me',
    leadTimes: {
      minutes30: '30 minutes before',
      minutes60: '1 hour before',
      minutes120: '2 hours before',
    },
    footnote:
      'Your Inbox gets every message, even with its alert off. We always alert you when you get a spot from a waitlist, or a class is moved or cancelled.',
    restrictions: {
      blocked: {
        message:
          'Your phone blocks notifications from Chalkspot, so you won’t get reminders or alerts.',
        action: 'Allow notifications',
      },
      inexactAlarms: {
        message:
          'Reminders can be up to an hour late until you allow “Alarms & reminders” for Chalkspot.',
        action: 'Allow on-time reminders',
      },
    },
  },
} as const;
