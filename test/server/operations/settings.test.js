import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { parseSettings } from '../../../server/src/settings.js';
import { TEST_ENVIRONMENT } from '../../support/testServer.js';

const ENVIRONMENT = { ...TEST_ENVIRONMENT, DATABASE_URL: 'postgres:///rifqa' };

const parseWith = changes => parseSettings({ ...ENVIRONMENT, ...changes });

test('the server exits with one message that names every missing setting', () => {
  const names = ['DATABASE_URL', 'SMTP_URL', 'MAIL_FROM', 'PUBLIC_URL', 'SECRET_KEY'];
  // An empty variable counts as missing, and keeps a developer's .env from supplying it.
  const env = Object.fromEntries(names.map(name => [name, '']));
  const { status, stderr } = spawnSync(process.execPath, ['server/src/main.js'], {
    env,
    encoding: 'utf8',
  });

  expect(status).toBe(1);
  expect(stderr.trimEnd().split('\n')).toEqual([
    'The server cannot start. Correct these in the environment or .env:',
    ...names.map(name => `  ${name}: is required`),
  ]);
});

test.each([
  ['DATABASE_URL', 'mysql://user:hidden@host/rifqa', 'must start with postgres://'],
  ['PUBLIC_URL', 'rifqa.example', 'must start with https://'],
  ['MAIL_FROM', 'Rifqa', 'must hold an email address'],
  ['SECRET_KEY', 'too short', 'must have at least 32 characters'],
  ['PORT', 'eighty', 'must be an integer from 0 to 65535'],
  ['LOG_LEVEL', 'verbose', 'must be one of debug, info'],
])('an invalid %s is explained without quoting its value', (name, value, expectedMessage) => {
  expect(() => parseWith({ [name]: value })).toThrow(`${name}: ${expectedMessage}`);
  expect(() => parseWith({ [name]: value })).not.toThrow(value);
});

test('blank optional settings take their defaults', () => {
  expect(parseWith({ PORT: ' ', HOST: '' })).toMatchObject({
    port: 3000,
    host: '127.0.0.1',
    operatorEmail: 'salam@rifqa.test',
  });
});

test('a trailing slash is removed from PUBLIC_URL', () => {
  expect(parseWith({ PUBLIC_URL: 'https://rifqa.example/' }).publicUrl).toBe(
    'https://rifqa.example',
  );
});
