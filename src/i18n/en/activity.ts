export const activity = {
  title: 'Activity',
  views: {mine: 'My activity', leaderboard: 'Leaderboard'},
  noValue: '–',
  noData: 'No data',
  stepCount_one: '{{value}} step',
  stepCount_other: '{{value}} steps',
  kcal: '{{value}} kcal',
  minutes: '{{value}} min',
  calories: 'Active calories',
  activeTime: 'Active time',
  diskFull: 'Your phone’s storage is full. Free some space and try again.',
  ring: {
    ofGoal: 'of {{goal}} steps',
    goalReached: 'Goal reached',
    connect: 'Connect steps',
    label: '{{steps}} of {{goal}} steps today',
    emptyLabel: 'No step data today. Your goal is {{goal}} steps',
  },
  goal: {
    title: 'Step goal',
    field: 'Steps a day',
    slider: 'Adjust steps a day',
    hint: 'From 1,000 to 50,000',
    queued:
      'Your new goal is saved on this phone and will sync when you’re online.',
    refused: 'Your new goal wasn’t saved. {{reason}}',
  },
  chart: {
    period: 'Period',
    dayCount: '{{count}} days',
    title: 'Steps',
    label: 'Steps by day',
    average: 'Average {{steps}}',
    goalDays_one: 'Goal (dashed line) reached on {{count}} day',
    goalDays_other: 'Goal (dashed line) reached on {{count}} days',
    gridLabel: 'Calendar of the last 30 days, darker for more steps',
    empty: 'Your steps will appear here once health data arrives.',
  },
  health: {
    appNames: {healthConnect: 'Health Connect', healthKit: 'Apple Health'},
    settingsPaths: {
      healthConnect:
        'In Health Connect, choose App permissions, then Chalkspot.',
      healthKit: 'In Health, tap your picture, then Apps, then Chalkspot.',
    },
    connect: 'Connect',
    openSettings: 'Open Settings',
    install: 'Get {{app}}',
    readFailed: 'We couldn’t read {{app}} just now. Tap to try again.',
    notConnected: {
      title: 'Connect your health data',
      message:
        'Chalkspot needs your permission to read steps, calories and active time from {{app}}. Daily totals are saved to your gym account.',
    },
    notGranted: {
      title: 'Health access is off',
      message:
        'Chalkspot can’t count your steps until you allow it. {{settingsPath}}',
    },
    noSteps: {
      title: 'No steps have arrived',
      message:
        'Access may be off, or {{app}} has no steps from the last 30 days. {{settingsPath}}',
    },
    installRequired: {
      title: 'Health Connect is needed',
      message: 'Install or update {{app}} to see your steps here.',
    },
    unavailable: {
      title: 'No health data on this device',
      message:
        'This device doesn’t support {{app}}. Activity from another phone still shows here.',
    },
  },
  leaderboard: {
    week: 'Steps, {{start}} – {{end}}',
    you: 'You',
    rankedName: '{{rank}}. {{name}}',
    entryLabel: 'Rank {{rank}}, {{name}}, {{steps}}',
    optIn: 'Show me on the leaderboard',
    optInHint: 'Members see your first name, initial and weekly steps.',
    emptyTitle: 'No steps yet this week',
    emptyMessage:
      'Show yourself on the leaderboard and take a walk to lead it.',
  },
} as const;
