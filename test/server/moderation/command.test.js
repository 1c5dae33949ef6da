import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';
import { generateEmail, PASSWORD } from '../../support/members.js';
import { setUpServer } from '../../support/setUpServer.js';
import { addModerator, createConsoleClient } from './consoleClient.js';

const COMMAND_PATH = fileURLToPath(
  new URL('../../../server/src/features/moderation/command.js', import.meta.url),
);
const server = setUpServer();

function runCommand(args, input = '') {
  const env = { ...process.env, DATABASE_URL: server.services.settings.databaseUrl };
  return new Promise(resolve => {
    const child = execFile(
      process.execPath,
      [COMMAND_PATH, ...args],
      { env },
      (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, output: stdout + stderr }),
    );
    child.stdin.end(input);
  });
}

test('create reads the password from standard input', async () => {
  const email = generateEmail();

  expect((await runCommand(['create', email], `${PASSWORD}\n`)).exitCode).toBe(0);
  expect((await createConsoleClient(server).signIn(email)).location).toBe('/console');
});

test('remove prevents further sign-ins', async () => {
  const { email } = await addModerator(server);

  expect((await runCommand(['remove', email])).exitCode).toBe(0);
  expect((await createConsoleClient(server).signIn(email)).status).toBe(401);
});

test.each([
  ['a password argument', ['create', 'a@example.org', PASSWORD], 'Usage:'],
  ['a short password', ['create', 'a@example.org'], '8 to 200 characters'],
  ['an unknown moderator', ['remove', 'a@example.org'], 'No moderator'],
])('%s exits with an explanation', async (_, args, message) => {
  expect(await runCommand(args, 'short')).toEqual({
    exitCode: 1,
    output: expect.stringContaining(message),
  });
});
