import { createVoiceNote } from '../../dev/seed/voiceNote.js';
import { createHttpClient } from './httpClient.js';
import { createImage, createWoman, generateEmail, PASSWORD, signIn } from './members.js';

export const NEW_ACCOUNT_FORM = { password: PASSWORD, consent: true };

/** These two act as a browser with no session. */
export const openUrl = (server, url, headers) =>
  createHttpClient(server).send('GET', url, undefined, headers);
export const submitForm = (server, url, fields) => createHttpClient(server).submitForm(url, fields);

export const getMemberPath = (viewer, member) => `${viewer.path}/members/${member.profileId}`;
export const viewMember = (viewer, member) => viewer.get(getMemberPath(viewer, member));
export const likeMember = (viewer, member) => viewer.put(`${getMemberPath(viewer, member)}/like`);
export const visitMember = (viewer, member) =>
  viewer.post(`${getMemberPath(viewer, member)}/visit`);
export const blockMember = (viewer, member) => viewer.put(`${getMemberPath(viewer, member)}/block`);

export const reportMember = (viewer, member, fields) =>
  viewer.post(`${getMemberPath(viewer, member)}/report`, { reason: 'harassment', ...fields });

export async function removeBlocks(account) {
  const { items } = await account.get('/account/blocks');
  for (const { id } of items) await account.delete(`/account/blocks/${id}`);
}

export const isPremium = async account => (await account.get('/auth/me')).isPremium;

export async function getOwnProfile(member) {
  const { profiles } = await member.get('/auth/me');
  return profiles.find(profile => profile.id === member.profileId);
}

/** Returns the first page of the list at `listPath` under the member's profile. */
export const listItems = async (member, listPath) =>
  (await member.get(`${member.path}/${listPath}`)).items;

/** A client without a profile reads as a wali. */
export const getChatPath = (client, chatId) => `${client.path ?? '/wali'}/chats/${chatId}`;

export const getChat = (client, chatId) => client.get(getChatPath(client, chatId));

export async function listNotices(member, chatId) {
  const messages = await listItems(member, `chats/${chatId}/messages`);
  return messages.flatMap(message => message.notice ?? []);
}

export const setVisibility = (member, changes) =>
  member.patch(`${member.path}/visibility`, changes);
export const setPhotos = (member, photoKeys) => member.put(`${member.path}/photos`, { photoKeys });
export const deleteProfile = member => member.delete(member.path, { reason: 'found_spouse' });
export const deleteAccount = (account, password = PASSWORD) =>
  account.delete('/account', { password });

/** `action` is accept, decline or withdraw. */
export const resolveInterest = (member, interestId, action) =>
  member.post(`${member.path}/interests/${interestId}/${action}`);

export const uploadImage = async (account, purpose = 'profile_photo') =>
  account.upload(purpose, await createImage());

export async function sendVoiceNote(member, socket, chatId) {
  const mediaKey = await member.upload('voice', await createVoiceNote(7.2));
  return socket.sendMessage(chatId, { type: 'voice', mediaKey });
}

/** Asks for a pose and submits a selfie, whose key it returns. */
export async function submitSelfie(member) {
  await member.post(`${member.path}/verification/pose`);
  const selfieKey = await uploadImage(member, 'selfie');
  await member.post(`${member.path}/verification`, { selfieKey });
  return selfieKey;
}

/** Returns a parent's account, acting for the daughter's profile. */
export const createParent = (server, overrides) =>
  createWoman(server, { createdFor: 'daughter', ...overrides });

/** Sends a `consent` or `handover` invitation, and returns its email. */
export async function inviteSubject(server, creator, kind, email = generateEmail()) {
  await creator.put(`${creator.path}/invitations/${kind}`, { email, language: 'en' });
  return server.takeEmail(email, /profile/);
}

/** Returns the recipient's account, acting for the profile that it received. */
export async function handOverProfile(server, creator, email = generateEmail()) {
  const { link } = await inviteSubject(server, creator, 'handover', email);
  await submitForm(server, link, NEW_ACCOUNT_FORM);
  await creator.post(`${creator.path}/handover`, { email });
  return { ...creator, ...(await signIn(server, email)) };
}

/** Returns the invitation's email. */
export async function inviteWali(server, ward, fields) {
  const invitation = { name: 'Ahmed', email: generateEmail(), language: 'en', ...fields };
  await ward.post(`${ward.path}/walis`, invitation);
  return server.takeEmail(invitation.email, /wali/);
}

export async function revokeWali(ward, email) {
  const { id } = (await listItems(ward, 'walis')).find(link => link.email === email);
  await ward.delete(`${ward.path}/walis/${id}`);
}
