import { randomUUID } from 'node:crypto';
import { EARTH_RADIUS_KM, toRadians } from '@rifqa/rules';
import sharp from 'sharp';
import { createHttpClient } from './httpClient.js';

export const PASSWORD = 'a long test password';

export const LEEDS = {
  id: 2644688,
  name: 'Leeds',
  region: 'England',
  country: 'GB',
  lat: 53.79648,
  lng: -1.54785,
};

export const generateEmail = () => `${randomUUID().slice(0, 13)}@example.org`;

export const createImage = ({ width = 60, height = 80, background = 'teal' } = {}) =>
  sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();

export const buildAnswers = overrides => ({
  createdFor: 'self',
  subjectAgrees: true,
  gender: 'male',
  firstName: overrides?.gender === 'female' ? 'Maryam' : 'Yusuf',
  birthDate: '1998-03-01',
  city: LEEDS,
  ethnicity: 'pakistani',
  languages: ['en', 'ur'],
  faithLevel: 'practicing',
  prayer: 'always',
  hijab: 'hijab',
  beard: 'trimmed',
  maritalHistory: 'never_married',
  hasChildren: false,
  wantsChildren: 'yes',
  marriageTimeline: 'within_1y',
  relocate: true,
  bio: 'I teach, and I walk the moors at weekends.',
  ...overrides,
});

/** Returns the HTTP client of a pending sign-up, with its `email`. */
export async function signUp(server, { email = generateEmail(), ...fields } = {}) {
  const body = { email, password: PASSWORD, consent: true, ...fields };
  const { token } = await createHttpClient(server).post('/auth/signup', body);
  return { ...createHttpClient(server, token), email };
}

export async function signIn(server, email, password = PASSWORD) {
  const { token } = await createHttpClient(server).post('/auth/login', { email, password });
  const client = createHttpClient(server, token);
  return { ...client, email, accountId: (await client.get('/auth/me')).id };
}

/** Returns the HTTP client of a verified account, with its `email` and `accountId`. */
export async function createAccount(server, fields) {
  const account = await signUp(server, fields);
  const { code } = await server.takeEmail(account.email);
  await account.post('/auth/verify-email', { code });
  return { ...account, accountId: (await account.get('/auth/me')).id };
}

/** Returns `account` with the new profile's `profileId`, `photoKeys` and route prefix `path`. */
export async function addProfile(account, { photo, ...overrides } = {}) {
  const photoKeys = [await account.upload('profile_photo', photo ?? (await createImage()))];
  const { id } = await account.post('/profiles', buildAnswers({ photoKeys, ...overrides }));
  return { ...account, profileId: id, photoKeys, path: `/profiles/${id}` };
}

export const createMan = async (server, overrides) =>
  addProfile(await createAccount(server), overrides);

export const createWoman = (server, overrides) =>
  createMan(server, { gender: 'female', ...overrides });

export const sendInterest = (sender, recipient, message = 'Assalamu alaikum.') =>
  sender.post(`${sender.path}/interests`, { toProfileId: recipient.profileId, message });

/** Returns the id of the chat that opens when `recipient` accepts the interest of `sender`. */
export async function startChat(sender, recipient) {
  const { id } = await sendInterest(sender, recipient);
  return (await recipient.post(`${recipient.path}/interests/${id}/accept`)).chatId;
}

/** Resolves to a man and a woman who have had no contact. */
export const createPair = (server, womanOverrides) =>
  Promise.all([createMan(server), createWoman(server, womanOverrides)]);

export async function createCouple(server) {
  const [man, woman] = await createPair(server);
  return { man, woman, chatId: await startChat(man, woman) };
}

/** Invites a wali, accepts on the emailed page, and returns his signed-in client. */
export async function addWali(server, ward, { email = generateEmail(), name = 'Ahmed' } = {}) {
  await ward.post(`${ward.path}/walis`, { name, email, language: 'en' });
  const { link } = await server.takeEmail(email, /wali/);
  await createHttpClient(server).submitForm(link, { password: PASSWORD, consent: true });
  return signIn(server, email);
}

export const getPositionNorthOfLeeds = distanceKm => ({
  lat: LEEDS.lat + distanceKm / (EARTH_RADIUS_KM * toRadians(1)),
  lng: LEEDS.lng,
});
