import { addDays, HOUR_MS, UUID_PATTERN } from '@rifqa/rules';
import { beforeAll, expect, test } from 'vitest';
import { grantPremium } from '../../support/accountStates.js';
import {
  deleteProfile,
  handOverProfile,
  listItems,
  resolveInterest,
} from '../../support/memberActions.js';
import {
  addProfile,
  createAccount,
  createMan,
  sendInterest,
  startChat,
} from '../../support/members.js';
import { countOutcomes, expectRefusal, startConcurrently } from '../../support/refusals.js';
import { setUpServer } from '../../support/setUpServer.js';

const server = setUpServer();
let women;

beforeAll(async () => {
  const parents = await Promise.all(startConcurrently(8, () => createAccount(server)));
  const addDaughters = parent =>
    startConcurrently(4, () => addProfile(parent, { createdFor: 'daughter', gender: 'female' }));
  women = await Promise.all(parents.flatMap(addDaughters));
});

const getAllowance = member => member.get(`${member.path}/interests/allowance`);
const sendInterests = (sender, count) =>
  women.slice(0, count).map(woman => sendInterest(sender, woman));
const sendSixthInterest = sender => sendInterest(sender, women[5]);

async function createManAtLimit(overrides) {
  const man = await createMan(server, overrides);
  const [firstInterest] = await Promise.all(sendInterests(man, 5));
  return { man, firstInterestId: firstInterest.id };
}

test('a free member sends 5 of 8 concurrent interests', async () => {
  const man = await createMan(server);
  expect(await countOutcomes(sendInterests(man, 8))).toEqual({ ok: 5, interest_limit: 3 });
});

test('the refusal has the next possible time and the upgrade prompt', async () => {
  const { man } = await createManAtLimit();
  const oldestInterest = (await listItems(man, 'interests/sent')).at(-1);
  const retryAt = addDays(new Date(oldestInterest.createdAt), 1).toISOString();
  await expectRefusal(sendSixthInterest(man), 'interest_limit', { retryAt, canUpgrade: true });
  expect(await getAllowance(man)).toEqual({ limit: 5, remaining: 0, nextAt: retryAt });
});

test('a paying member sends 30, then is refused with no upgrade prompt', async () => {
  const man = await createMan(server);
  await grantPremium(server, man);
  expect(await countOutcomes(sendInterests(man, 31))).toEqual({ ok: 30, interest_limit: 1 });
  await expectRefusal(sendInterest(man, women[31]), 'interest_limit', { canUpgrade: false });
});

test('an accepted interest is not counted', async () => {
  const { man, firstInterestId } = await createManAtLimit();
  await resolveInterest(women[0], firstInterestId, 'accept');
  expect((await getAllowance(man)).remaining).toBe(1);
});

test('a withdrawn interest is still counted', async () => {
  const { man, firstInterestId } = await createManAtLimit();
  await resolveInterest(man, firstInterestId, 'withdraw');
  await expectRefusal(sendSixthInterest(man), 'interest_limit');
});

test('a member at the limit can still answer', async () => {
  const { man } = await createManAtLimit();
  expect(await startChat(women[5], man)).toMatch(UUID_PATTERN);
});

test('the window is 24 hours', async () => {
  const { man } = await createManAtLimit();
  server.clock.advance(23 * HOUR_MS);
  expect((await getAllowance(man)).remaining).toBe(0);
  server.clock.advance(HOUR_MS);
  expect((await getAllowance(man)).remaining).toBe(5);
});

test('replacing a profile does not reset the limit', async () => {
  const { man } = await createManAtLimit();
  await deleteProfile(man);
  await expectRefusal(sendSixthInterest(await addProfile(man)), 'interest_limit');
});

test('replacing a profile received in a handover does not reset the limit', async () => {
  const { man: parent } = await createManAtLimit({ createdFor: 'son' });
  const son = await handOverProfile(server, parent);
  await deleteProfile(son);
  await expectRefusal(sendSixthInterest(await addProfile(son)), 'interest_limit');
});

test("deleting one son's profile leaves his brother's limit untouched", async () => {
  const firstSon = await createMan(server, { createdFor: 'son' });
  const secondSon = await addProfile(firstSon, { createdFor: 'son' });
  await Promise.all(sendInterests(firstSon, 5));
  await deleteProfile(firstSon);
  expect((await getAllowance(secondSon)).remaining).toBe(5);
});
