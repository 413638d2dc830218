import {expect, test} from 'vitest';
import {buildServerEnvironment} from '../../../dev/harness/testServer';
import {parseSettings} from '../../src/settings';

const VALID_ENVIRONMENT = buildServerEnvironment(
  'postgres://localhost/chalkspot',
  'smtp://localhost:2525',
);

test.each([
  'DATABASE_URL',
  'PUBLIC_URL',
  'SMTP_URL',
  'MAIL_FROM',
  'ENTRY_CODE_SECRET',
])('names %s when it is missing', name => {
  expect(() =>
    parseSettings({...VALID_ENVIRONMENT, [name]: undefined}),
  ).toThrow(`${name}: must be set`);
});

test.each([
  ['ENTRY_CODE_SECRET', 'short'],
  ['ENTRY_CODE_SECRET', 'a'.repeat(64)],
  ['PUBLIC_URL', 'http://api.example.com'],
  ['DATABASE_URL', 'postgres://db.example.com/chalkspot'],
  ['SMTP_URL', 'not a url'],
])('refuses %s=%s', (name, value) => {
  expect(() => parseSettings({...VALID_ENVIRONMENT, [name]: value})).toThrow(
    `${name}: must`,
  );
});

test('accepts a database on a Unix socket', () => {
  const DATABASE_URL = 'postgres:///chalkspot?host=/var/run/postgresql';

  expect(parseSettings({...VALID_ENVIRONMENT, DATABASE_URL})).toMatchObject({
    DATABASE_URL,
  });
});
