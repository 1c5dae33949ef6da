import { CHOICES, DAY_MS, MINUTE_MS } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { describe, expect, test } from 'vitest';
import { decideVerification } from '../../../server/src/features/verification/attempts.js';
import { findTablesContaining } from '../../support/databaseSearch.js';
import {
  getOwnProfile,
  setPhotos,
  setVisibility,
  submitSelfie,
  uploadImage,
  viewMember,
} from '../../support/memberActions.js';
import { createMan, createPair, createWoman } from '../../support/members.js';
import { countOutcomes, expectRefusal, startConcurrently } from '../../support/refusals.js';
import { setUpServer } from '../../support/setUpServer.js';
import { connectSocket } from '../../support/socketClient.js';

const server = setUpServer();

const requestPose = member => member.post(`${member.path}/verification/pose`);
const getVerification = async member => (await getOwnProfile(member)).verification;
const postSelfie = async (member, purpose = 'selfie') =>
  member.post(`${member.path}/verification`, { selfieKey: await uploadImage(member, purpose) });

/** Returns the selfie's key, and a function that decides the attempt as a moderator does. */
async function startAttempt(member) {
  const selfieKey = await submitSelfie(member);
  const { id } = await server.services.db.queryRow(sql`
    select id from verification_attempts where selfie_key = ${selfieKey}`);
  return {
    selfieKey,
    decideAttempt: rejectReason => decideVerification(server.services, id, rejectReason),
  };
}

describe('a pose', () => {
  test('is the same when requested again', async () => {
    const man = await createMan(server);
    const [firstPose, secondPose] = await Promise.all([requestPose(man), requestPose(man)]);
    expect(CHOICES.pose).toContain(firstPose.poseCode);
    expect(secondPose).toEqual(firstPose);
  });

  test('is required', async () => {
    await expectRefusal(postSelfie(await createMan(server)), 'pose_expired');
  });

  test('expires after 10 minutes', async () => {
    const man = await createMan(server);
    await requestPose(man);
    server.clock.advance(10 * MINUTE_MS);
    await expectRefusal(postSelfie(man), 'pose_expired');
  });

  test('is refused for a day after three attempts', async () => {
    const man = await createMan(server);
    for (let index = 0; index < 3; index += 1) {
      await (await startAttempt(man)).decideAttempt('wrong_pose');
    }
    await expectRefusal(requestPose(man), 'verification_limit', { retryAt: expect.any(String) });
    server.clock.advance(DAY_MS);
    await submitSelfie(man);
    expect(await getVerification(man)).toBe('pending');
  });
});

describe('a selfie', () => {
  test('is accepted once among concurrent ones', async () => {
    const man = await createMan(server);
    await requestPose(man);
    expect(await countOutcomes(startConcurrently(3, () => postSelfie(man)))).toEqual({
      ok: 1,
      verification_exists: 2,
    });
  });

  test('must be uploaded as one', async () => {
    const man = await createMan(server);
    await requestPose(man);
    await expectRefusal(postSelfie(man, 'profile_photo'), 'media_unavailable');
  });

  test('is served to no member', async () => {
    const [man, woman] = await createPair(server);
    const selfieKey = await submitSelfie(man);
    for (const member of [man, woman]) {
      await expectRefusal(member.get(`/media/${selfieKey}`), 'media_unavailable');
    }
  });

  test('is erased at the decision', async () => {
    const { selfieKey, decideAttempt } = await startAttempt(await createMan(server));
    await decideAttempt();
    await server.waitForJobs();
    expect(await findTablesContaining(server, selfieKey)).toEqual([]);
  });
});

describe('a decision', () => {
  test('to approve arrives live and shows the badge', async () => {
    const [man, woman] = await createPair(server);
    const socket = await connectSocket(server, man);
    await (await startAttempt(man)).decideAttempt();
    expect(await socket.takeEvent('verification.decided')).toMatchObject({ result: 'verified' });
    expect((await viewMember(woman, man)).isVerified).toBe(true);
  });

  test('to reject gives the owner its reason, and a later one changes nothing', async () => {
    const man = await createMan(server);
    const { decideAttempt } = await startAttempt(man);
    await decideAttempt('face_unclear');
    expect(await decideAttempt()).toBe(false);
    expect(await getOwnProfile(man)).toMatchObject({
      verification: 'rejected',
      rejectReason: 'face_unclear',
    });
  });

  test('does not apply once the photos have changed', async () => {
    const man = await createMan(server);
    const { decideAttempt } = await startAttempt(man);
    await setPhotos(man, [await uploadImage(man)]);
    expect(await decideAttempt()).toBe(false);
    expect(await getVerification(man)).toBe('none');
  });
});

test.each([
  [
    'adding a photo',
    'none',
    async (woman, keys) => setPhotos(woman, [...keys, await uploadImage(woman)]),
  ],
  [
    'replacing a photo',
    'none',
    async (woman, keys) => setPhotos(woman, [keys[0], await uploadImage(woman)]),
  ],
  ['removing a photo', 'none', (woman, keys) => setPhotos(woman, [keys[0]])],
  ['reordering', 'verified', (woman, keys) => setPhotos(woman, keys.toReversed())],
  ['changing the blur', 'verified', woman => setVisibility(woman, { photosBlurred: false })],
])('after %s, a verified profile is "%s"', async (_, expectedVerification, changePhotos) => {
  const woman = await createWoman(server);
  const keys = [...woman.photoKeys, await uploadImage(woman)];
  await setPhotos(woman, keys);
  await (await startAttempt(woman)).decideAttempt();
  await changePhotos(woman, keys);
  expect(await getVerification(woman)).toBe(expectedVerification);
});
