module.exports = api => {
  const apiUrl = process.env.CHALKSPOT_API_URL;
  if (api.env() === 'production' && !apiUrl?.startsWith('https://')) {
    throw new Error(
      `A release needs CHALKSPOT_API_URL to start with https://, but it is ${apiUrl}`,
    );
  }
  return {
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
};
