import { randomUUID } from 'node:crypto';
import { DAY_MS, getLatestBirthDate } from '@rifqa/rules';
import { beforeAll, describe, expect, test } from 'vitest';
import {
  getChat,
  getOwnProfile,
  setVisibility,
  uploadImage,
  viewMember,
} from '../../support/memberActions.js';
import {
  buildAnswers,
  createAccount,
  createCouple,
  createMan,
  createPair,
  createWoman,
  sendInterest,
} from '../../support/members.js';
import { countOutcomes, expectRefusal, startConcurrently } from '../../support/refusals.js';
import { setUpServer } from '../../support/setUpServer.js';
import { connectSocket } from '../../support/socketClient.js';

const server = setUpServer();

describe('a new profile', () => {
  let account;
  let photoKeys;
  beforeAll(async () => {
    account = await createAccount(server);
    photoKeys = [await uploadImage(account)];
  });
  const publishProfile = answers =>
    account.post('/profiles', buildAnswers({ photoKeys, ...answers }));

  test.each([
    ['birthDate', undefined, 'birth_date_required'],
    ['birthDate', getLatestBirthDate(17, new Date()), 'under_age'],
    ['birthDate', '1998-03-01T00:00:00Z', 'invalid'],
    ['birthDate', '1998-02-30', 'invalid'],
    ['firstName', ' \u200f ', 'required'],
    ['ethnicity', 'Pakistani', 'invalid'],
    ['languages', [], 'required'],
    ['city', undefined, 'required'],
    ['beard', undefined, 'required'],
    ['heightCm', 6, 'out_of_range'],
    ['photoKeys', [], 'photo_required'],
    ['photosBlurred', true, 'women_only'],
    ['wali', { name: 'Ahmed', email: 'ahmed@example.org', language: 'en' }, 'women_only'],
  ])("refuses a man's %s of %o with %s", async (name, value, code) => {
    await expectRefusal(publishProfile({ [name]: value }), code, { field: name });
  });

  test('refuses a seventh photo', async () => {
    const sevenKeys = Array.from({ length: 7 }, () => randomUUID());
    await expectRefusal(publishProfile({ photoKeys: sevenKeys }), 'too_many');
  });

  test('is not published when its wali invitation is refused', async () => {
    const wali = { name: 'Ahmed', email: account.email, language: 'en' };
    await expectRefusal(publishProfile({ gender: 'female', wali }), 'own_address');
    expect((await account.get('/auth/me')).profiles).toEqual([]);
  });
});

test('a repeated request publishes one profile', async () => {
  const account = await createAccount(server);
  const answers = buildAnswers({ createdFor: 'son', photoKeys: [await uploadImage(account)] });
  const requests = startConcurrently(3, () => account.post('/profiles', answers));
  expect(await countOutcomes(requests)).toEqual({ ok: 3 });
  expect((await account.get('/auth/me')).profiles).toHaveLength(1);
});

test('the owner reads back the answers, with the birth date as a calendar date', async () => {
  const answers = {
    birthDate: '1964-03-01',
    hijab: 'niqab',
    sect: 'maliki',
    education: 'master',
    profession: 'Pharmacist',
    heightCm: 165,
    faithBackground: 'revert',
  };
  const woman = await createWoman(server, answers);
  expect(await getOwnProfile(woman)).toMatchObject({
    ...answers,
    beard: null,
    photosBlurred: true,
  });
});

test('another member receives only the allow-list of fields', async () => {
  const profile = await viewMember(await createMan(server), await createWoman(server));
  // prettier-ignore
  expect(Object.keys(profile).sort()).toEqual([
    'age', 'beard', 'bio', 'chatId', 'city', 'createdBy', 'distance', 'education', 'ethnicity',
    'faithBackground', 'faithLevel', 'firstName', 'gender', 'hasChildren', 'heightCm', 'hijab', 'id',
    'interestStatus', 'isHandedOver', 'isLiked', 'isSupervised', 'isVerified', 'languages',
    'maritalHistory', 'marriageTimeline', 'photo', 'photos', 'prayer', 'profession',
    'receivedInterest', 'relocate', 'sect', 'waitEndsAt', 'wantsChildren',
  ]);
  expect(profile.city).toEqual({ name: 'Leeds', country: 'GB' });
});

test('a profile of the same gender is as unavailable as an unknown one', async () => {
  const man = await createMan(server);
  await expectRefusal(viewMember(man, await createMan(server)), 'profile_unavailable');
  await expectRefusal(viewMember(man, { profileId: randomUUID() }), 'profile_unavailable');
});

describe('an edit', () => {
  const editDetails = (member, changes) =>
    member.put(`${member.path}/details`, buildAnswers(changes));

  test('changes the details and ignores the fields that the server owns', async () => {
    const man = await createMan(server);
    await editDetails(man, { bio: 'Edited.', verification: 'verified', createdFor: 'son' });
    expect(await getOwnProfile(man)).toMatchObject({
      bio: 'Edited.',
      verification: 'none',
      createdFor: 'self',
    });
  });

  test('cannot change the gender', async () => {
    await expectRefusal(
      editDetails(await createMan(server), { gender: 'female' }),
      'gender_mismatch',
    );
  });
});

describe('a paused profile', () => {
  test('is unavailable until it resumes', async () => {
    const [man, woman] = await createPair(server);
    await setVisibility(woman, { isPaused: true });
    await expectRefusal(viewMember(man, woman), 'profile_unavailable');
    await setVisibility(woman, { isPaused: false });
    expect((await viewMember(man, woman)).id).toBe(woman.profileId);
  });

  test('neither sends nor receives new interests', async () => {
    const [man, woman] = await createPair(server);
    await setVisibility(woman, { isPaused: true });
    await expectRefusal(sendInterest(man, woman), 'profile_unavailable');
    await expectRefusal(sendInterest(woman, man), 'profile_paused');
  });

  test('receives no new interest from a sender whose last one has just expired', async () => {
    const [man, woman] = await createPair(server);
    await sendInterest(man, woman);
    await setVisibility(woman, { isPaused: true });
    server.clock.advance(30 * DAY_MS);
    await expectRefusal(sendInterest(man, woman), 'profile_unavailable');
  });

  test('keeps its chats', async () => {
    const { man, woman, chatId } = await createCouple(server);
    await setVisibility(woman, { isPaused: true });
    await (await connectSocket(server, woman)).sendText(chatId, 'Still here.');
    expect(await getChat(man, chatId)).toMatchObject({
      partner: { isAvailable: true },
      lastMessage: { text: 'Still here.' },
    });
  });
});
