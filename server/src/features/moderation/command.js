import { createInterface } from 'node:readline';
import { emailSchema, LIMITS, parseInput } from '@rifqa/rules';
import dotenv from 'dotenv';
import { systemClock } from '../../clock.js';
import { createDatabase } from '../../database/database.js';
import { migrateDatabase } from '../../database/migrate.js';
import { createLogger } from '../../logger.js';
import { createModerator, removeModerator } from './moderators.js';

const USAGE = `Usage: npm run moderator -- <create|remove> <email>
create reads the password from standard input, and replaces an existing moderator's password.`;

const REFUSAL_MESSAGES = {
  email_invalid: 'The email address is not valid.',
  required: 'The password is empty.',
  password_length: `The password must have ${LIMITS.passwordMin} to ${LIMITS.passwordMax} characters.`,
  not_found: 'No moderator has this email address.',
};

async function readHiddenLine(prompt) {
  const { isTTY } = process.stdin;
  // In terminal mode readline does the echoing, so without an `output` nothing is echoed.
  const lines = createInterface({ input: process.stdin, terminal: isTTY });
  if (isTTY) process.stderr.write(prompt);
  const { value = '' } = await lines[Symbol.asyncIterator]().next();
  lines.close();
  if (isTTY) process.stderr.write('\n');
  return value;
}

/** An argument would show in the process list and the shell's history. */
async function readPassword() {
  const password = await readHiddenLine('Password: ');
  if (password && process.stdin.isTTY && password !== (await readHiddenLine('Repeat it: '))) {
    throw new Error('The two passwords differ.');
  }
  return password;
}

const ACTIONS = {
  async create(services, email) {
    await createModerator(services, { email, password: await readPassword() });
    return `${email} can now sign in at /console.`;
  },
  async remove(services, email) {
    await removeModerator(services, email);
    return `${email} is no longer a moderator.`;
  },
};

async function runCommand(args) {
  const [actionName, address] = args;
  if (args.length !== 2 || !Object.hasOwn(ACTIONS, actionName)) throw new Error(USAGE);
  const { email } = parseInput(emailSchema, { email: address });
  dotenv.config({ quiet: true });
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) throw new Error('Set DATABASE_URL in the environment or .env.');

  await migrateDatabase(databaseUrl);
  const db = createDatabase(databaseUrl, createLogger('error'));
  try {
    const message = await ACTIONS[actionName]({ db, clock: systemClock }, email);
    process.stdout.write(`${message}\n`);
  } finally {
    await db.pool.end();
  }
}

runCommand(process.argv.slice(2)).catch(error => {
  process.stderr.write(`${REFUSAL_MESSAGES[error.code] ?? (error.message || error.code)}\n`);
  process.exitCode = 1;
});
