import { DAY_MS, HOUR_MS } from '@rifqa/rules';
import { beforeAll, describe, expect, test } from 'vitest';
import { grantPremium } from '../../support/accountStates.js';
import { findTablesContaining } from '../../support/databaseSearch.js';
import {
  blockMember,
  deleteProfile,
  getChat,
  getMemberPath,
  getOwnProfile,
  likeMember,
  listItems,
  openUrl,
  setPhotos,
  setVisibility,
  uploadImage,
  viewMember,
} from '../../support/memberActions.js';
import { createMan, createPair, startChat } from '../../support/members.js';
import { expectRefusal } from '../../support/refusals.js';
import { setUpServer } from '../../support/setUpServer.js';
import { decodeDataUri, drawStripes, measureContrast } from './testImages.js';

// Blurred stripes are a flat gray, except for a darker left edge and a lighter right one.
const MAX_BLURRED_CONTRAST = 15;
const MIN_CLEAR_CONTRAST = 100;
const server = setUpServer();
const stripes = await drawStripes(48).png().toBuffer();

const getStatus = async url => (await openUrl(server, url)).status;
const getContrast = async url => measureContrast((await openUrl(server, url)).body);

describe('a blurred member', () => {
  let man;
  let woman;
  beforeAll(async () => {
    [man, woman] = await createPair(server, { photo: stripes });
    await grantPremium(server, man);
    await likeMember(woman, man);
    await startChat(woman, man);
  });

  test.each([
    ['Profile Detail', () => viewMember(man, woman)],
    ['Discover', async () => listItems(await createMan(server), 'discover')],
    ['Explore', () => listItems(man, 'explore/likes')],
    ['Interests', () => listItems(man, 'interests/received')],
    ['Chats', () => listItems(man, 'chats')],
    ['GET /media/:key', () => man.get(`/media/${woman.photoKeys[0]}`)],
  ])('shows no detail in %s', async (_, fetchBody) => {
    const urls = JSON.stringify(await fetchBody()).match(/http[^"]+/g);
    for (const url of new Set(urls)) {
      expect(await getContrast(url)).toBeLessThan(MAX_BLURRED_CONTRAST);
    }
  });

  test.each(['full', 'card', 'thumbnail'])(
    'has no %s rendition behind a blurred URL',
    async name => {
      const { photo } = await viewMember(man, woman);
      expect(await getStatus(photo.fullUrl.replace(/blurred$/, name))).toBe(404);
    },
  );

  test('sees her own photo clear', async () => {
    const { photo } = await getOwnProfile(woman);
    expect(await getContrast(photo.fullUrl)).toBeGreaterThan(MIN_CLEAR_CONTRAST);
  });

  test('sees it blurred in the preview of her profile', async () => {
    const { photo } = await woman.get(`${woman.path}/preview`);
    expect(await getContrast(photo.fullUrl)).toBeLessThan(MAX_BLURRED_CONTRAST);
  });
});

test('an Explore teaser loses the coarse shapes that a blurred card keeps', async () => {
  const [man, woman] = await createPair(server, { photo: await drawStripes(8).png().toBuffer() });
  await likeMember(woman, man);
  const [{ teaserUri }] = await listItems(man, 'explore/likes');
  const cardContrast = await getContrast((await viewMember(man, woman)).photo.cardUrl);
  expect(await measureContrast(decodeDataUri(teaserUri))).toBeLessThan(cardContrast / 3);
});

describe('a reveal', () => {
  const setReveal = (member, chatId, isRevealed) =>
    member.put(`${member.path}/chats/${chatId}/reveal`, { isRevealed });

  async function createReveal() {
    const [man, woman] = await createPair(server, { photo: stripes });
    const chatId = await startChat(man, woman);
    await setReveal(woman, chatId, true);
    return { man, woman, chatId, url: (await getChat(man, chatId)).partner.photo.fullUrl };
  }

  test('serves the partner a clear photo that must not be cached', async () => {
    const { headers, body } = await openUrl(server, (await createReveal()).url);
    expect(await measureContrast(body)).toBeGreaterThan(MIN_CLEAR_CONTRAST);
    expect(headers.get('cache-control')).toBe('no-store');
  });

  test('covers the profile only when it is opened from the chat', async () => {
    const { man, woman, chatId } = await createReveal();
    const profileFromChat = await man.get(`${getMemberPath(man, woman)}?chatId=${chatId}`);
    expect(profileFromChat.photo).toMatchObject({ isBlurred: false, isPrivate: true });
    expect((await viewMember(man, woman)).photo.isBlurred).toBe(true);
  });

  test('does not reach another suitor who names the chat', async () => {
    const { woman, chatId } = await createReveal();
    const suitor = await createMan(server);
    await startChat(suitor, woman);
    const { photo } = await suitor.get(`${getMemberPath(suitor, woman)}?chatId=${chatId}`);
    expect(photo.isBlurred).toBe(true);
  });

  test.each([
    ['hiding', ({ woman, chatId }) => setReveal(woman, chatId, false)],
    ['ending the chat', ({ man, chatId }) => man.post(`${man.path}/chats/${chatId}/end`, {})],
    ['blocking', ({ man, woman }) => blockMember(woman, man)],
    ['deleting the profile', ({ woman }) => deleteProfile(woman)],
  ])('has its signed URL invalidated by %s', async (_, revokeReveal) => {
    const reveal = await createReveal();
    await revokeReveal(reveal);
    expect(await getStatus(reveal.url)).toBe(404);
  });
});

describe('a signed URL', () => {
  test('stops serving a clear photo once its owner blurs it', async () => {
    const [man, woman] = await createPair(server, { photosBlurred: false });
    const { photo } = await viewMember(man, woman);
    expect(await getStatus(photo.fullUrl)).toBe(200);
    await setVisibility(woman, { photosBlurred: true });
    expect(await getStatus(photo.fullUrl)).toBe(404);
  });

  test('is stable within a day', async () => {
    server.clock.advance(DAY_MS - (server.clock.now() % DAY_MS));
    const man = await createMan(server);
    const { photo } = await getOwnProfile(man);
    server.clock.advance(23 * HOUR_MS);
    expect((await getOwnProfile(man)).photo).toEqual(photo);
  });

  test('expires within two days', async () => {
    const { photo } = await getOwnProfile(await createMan(server));
    server.clock.advance(2 * DAY_MS);
    expect(await getStatus(photo.fullUrl)).toBe(404);
  });

  test('is refused once altered', async () => {
    const { photo } = await getOwnProfile(await createMan(server));
    expect(await getStatus(photo.fullUrl.replace('/files/', '/files/AAAA'))).toBe(404);
  });
});

describe('a media key', () => {
  test('is bound to its uploader', async () => {
    const [man, woman] = await createPair(server);
    const key = await uploadImage(woman);
    await expectRefusal(setPhotos(man, [key]), 'media_unavailable');
    await expectRefusal(man.get(`/media/${key}`), 'media_unavailable');
  });

  test('is bound to its purpose', async () => {
    const man = await createMan(server);
    await expectRefusal(
      setPhotos(man, [await uploadImage(man, 'chat_photo')]),
      'media_unavailable',
    );
  });

  test('is erased with its bytes when the photo is replaced', async () => {
    const man = await createMan(server);
    await setPhotos(man, [await uploadImage(man)]);
    await server.waitForJobs();
    expect(await findTablesContaining(server, man.photoKeys[0])).toEqual([]);
  });
});

test('the last photo cannot be removed', async () => {
  await expectRefusal(setPhotos(await createMan(server), []), 'photo_required');
});

test('a man cannot blur', async () => {
  await expectRefusal(
    setVisibility(await createMan(server), { photosBlurred: true }),
    'women_only',
  );
});
