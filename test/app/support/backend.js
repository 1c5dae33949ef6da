import { DEFAULT_FILTERS } from '@rifqa/rules';
import { createAccountsApi } from '../../standins/accountsApi';
import { buildChat, buildMember, buildOwnProfile } from '../../standins/records';
import { createSocketEmitter } from '../../standins/socketEmitter';

export const ACCOUNT_ID = 'account-1';
export const EMAIL = 'parent@example.org';
export const PASSWORD = 'a long test password';

// A daughter's profile reaches the most screens.
export const PROFILE = buildOwnProfile({
  firstName: 'Maryam',
  gender: 'female',
  hijab: 'hijab',
  createdFor: 'daughter',
  createdBy: 'parent',
  photosBlurred: true,
});
export const PROFILE_PATH = `/profiles/${PROFILE.id}`;
export const CANDIDATE = buildMember({ firstName: 'Idris' });
export const PARTNER = buildMember({ firstName: 'Yusuf' });
export const CHAT = buildChat({ profileId: PROFILE.id, partner: PARTNER });
export const WARD = {
  linkId: 'link-1',
  profileId: PROFILE.id,
  firstName: 'Maryam',
  waliName: 'Ahmed',
};

const INTEREST = {
  id: 'interest-1',
  message: 'I would like to know more about your family.',
  state: 'pending',
  createdAt: '2026-03-01T12:00:00.000Z',
  expiresAt: '2026-03-31T12:00:00.000Z',
  chatId: null,
  member: CANDIDATE,
};

const toPage = items => ({ items, nextCursor: null });
const COUNTS = { totalCount: 1, newCount: 1 };

const RESPONSES_BY_PATH = {
  [`${PROFILE_PATH}/discover`]: toPage([CANDIDATE]),
  [`${PROFILE_PATH}/filters`]: { ...DEFAULT_FILTERS, maxKm: 50 },
  [`${PROFILE_PATH}/members/${CANDIDATE.id}`]: CANDIDATE,
  [`${PROFILE_PATH}/preview`]: PROFILE,
  [`${PROFILE_PATH}/explore`]: { likes: COUNTS, visits: COUNTS, interests: COUNTS },
  [`${PROFILE_PATH}/explore/likes`]: toPage([
    { occurredAt: INTEREST.createdAt, isNew: true, teaserUri: 'data:image/jpeg;base64,' },
  ]),
  [`${PROFILE_PATH}/explore/liked`]: toPage([{ occurredAt: INTEREST.createdAt, member: PARTNER }]),
  [`${PROFILE_PATH}/interests/received`]: toPage([INTEREST]),
  [`${PROFILE_PATH}/interests/allowance`]: { limit: 5, remaining: 5, nextAt: null },
  [`${PROFILE_PATH}/invitations`]: {},
  [`${PROFILE_PATH}/walis`]: toPage([]),
  '/account/blocks': toPage([]),
  [`/wali/chats/${CHAT.id}/suitor`]: PARTNER,
};

/** Returns both stand-ins, holding one account with one profile, one candidate and one chat. */
export function createBackend(accountOverrides) {
  const api = createAccountsApi();
  const socket = createSocketEmitter({ chats: [CHAT], findAccount: api.findAccount });
  api.addAccount({
    id: ACCOUNT_ID,
    email: EMAIL,
    password: PASSWORD,
    profiles: [PROFILE],
    ...accountOverrides,
  });

  for (const [path, response] of Object.entries(RESPONSES_BY_PATH)) {
    api.setRoute(`GET ${path}`, () => response);
  }
  for (const chatsPath of [`${PROFILE_PATH}/chats`, '/wali/chats']) {
    api.setRoute(`GET ${chatsPath}`, () => toPage(socket.listChats()));
    api.setRoute(`GET ${chatsPath}/${CHAT.id}`, () => socket.listChats()[0]);
    api.setRoute(`GET ${chatsPath}/${CHAT.id}/messages`, () => ({
      items: socket.listMessages(CHAT.id),
      hasMore: false,
    }));
  }
  api.setRoute('POST /media', () => ({ key: 'media-1' }));

  return { api, socket };
}
