module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'transform-inline-environment-variables',
      {include: ['CHALKSPOT_API_URL', 'CHALKSPOT_SENTRY_DSN']},
    ],
    // zod uses `export * as`, and FormatJS uses static class blocks.
    '@babel/plugin-transform-export-namespace-from',
    '@babel/plugin-transform-class-static-block',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};
