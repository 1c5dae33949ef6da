import { WALI_SCOPE } from '@rifqa/rules';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addWali, createCouple } from '../../support/members.js';
import { startServerProcess } from '../../support/serverProcess.js';
import { setUpServer } from '../../support/setUpServer.js';
import { waitUntil } from '../../support/waitUntil.js';
import { startPhone } from './support/phone.js';

const SEED = Number(process.env.FAULT_SEED ?? 1447);
const FAULT_COUNTS = { none: 24, beforeCommit: 8, beforeAck: 8, restartApp: 6, killServer: 2 };

// This server only creates the members. The phones reach the two processes.
const server = setUpServer();
let members;
let processes;

const startProcess = port =>
  startServerProcess({
    DATABASE_URL: server.services.settings.databaseUrl,
    ...(port && { PORT: port }),
  });

beforeAll(async () => {
  const couple = await createCouple(server);
  members = { ...couple, wali: await addWali(server, couple.woman) };
  // The processes share the job queue but not the mailbox.
  await server.waitForJobs();
  processes = await Promise.all([startProcess(), startProcess()]);
});

afterAll(() => Promise.all(processes.map(serverProcess => serverProcess.stop('SIGKILL'))));

/** Returns every fault of FAULT_COUNTS in a seeded order, each with the index of its sender. */
function generateSteps() {
  const faults = Object.entries(FAULT_COUNTS).flatMap(([fault, count]) => Array(count).fill(fault));
  const shuffle = fc.shuffledSubarray(faults, { minLength: faults.length });
  const [order] = fc.sample(shuffle, { seed: SEED, numRuns: 1 });
  const senderIndexes = fc.sample(fc.nat(1), { seed: SEED, numRuns: faults.length });
  return order.map((fault, index) => ({ fault, senderIndex: senderIndexes[index] }));
}

/** Kills the process of `sender`, which moves to the other one. Other phones wait for its restart. */
async function killServer(sender) {
  const index = processes.findIndex(({ url }) => url === sender.network.serverUrl);
  await processes[index].stop('SIGKILL');
  sender.network.serverUrl = processes[1 - index].url;
  processes[index] = await startProcess(processes[index].port);
}

/** Waits for `isDone`, skipping the reconnection backoff, which has tests of its own. */
const waitWithoutBackoff = (phones, isDone, description) =>
  waitUntil(() => {
    for (const { connection } of phones) if (!connection.isReady()) connection.resume();
    return isDone();
  }, description);

async function sendWithFault({ phones, sender, chatId, text, fault }) {
  if (fault === 'beforeCommit' || fault === 'beforeAck') sender.network.faults.push(fault);
  await sender.sendText(chatId, text);
  if (fault === 'restartApp') await sender.restart();
  if (fault === 'killServer') await killServer(sender);
  await waitWithoutBackoff(phones, () => sender.network.faults.length === 0, `the fault ${fault}`);
}

test(`every thread equals the database after link cuts, kills and restarts (seed ${SEED})`, async () => {
  const { man, woman, wali, chatId } = members;
  const phones = await Promise.all([
    startPhone(processes[0], man),
    startPhone(processes[1], woman),
    startPhone(processes[0], wali, WALI_SCOPE),
  ]);
  // From a cached start, catch-up alone must supply every later message.
  for (const { disk } of phones) await expect.poll(disk.dumpItems).toContain(chatId);
  const [{ sequence: firstSequence }] = phones[0].getThread(chatId);
  const expectedTexts = [[], []];

  for (const [index, { fault, senderIndex }] of generateSteps().entries()) {
    const text = `Step ${index}: ${fault}`;
    expectedTexts[senderIndex].push(text);
    await sendWithFault({ phones, sender: phones[senderIndex], chatId, text, fault });
  }
  const hasEmptyOutbox = phone => phone.getEntries().length === 0;
  await waitWithoutBackoff(phones, () => phones.every(hasEmptyOutbox), 'empty outboxes');

  const rows = await server.services.db.queryRows(sql`
    select id, sequence, sender_profile_id, text from messages
    where chat_id = ${chatId} and sequence > ${firstSequence} order by sequence`);
  const listStoredTexts = ({ profileId }) =>
    rows.filter(row => row.senderProfileId === profileId).map(row => row.text);
  expect([man, woman].map(listStoredTexts)).toEqual(expectedTexts);
  for (const phone of phones) {
    await expect.poll(() => phone.getThread(chatId).slice(1)).toMatchObject(rows);
  }
});
