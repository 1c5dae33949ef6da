// The server's responses. The contract tests compare their fields with the real ones.
import { randomUUID } from 'node:crypto';

const POSITION = { lat: 53.79648, lng: -1.54785 };
const CITY = { id: 2644688, name: 'Leeds', region: 'England', country: 'GB', ...POSITION };

const PHOTO = {
  thumbnailUrl: 'https://rifqa.test/files/thumbnail',
  cardUrl: 'https://rifqa.test/files/card',
  fullUrl: 'https://rifqa.test/files/full',
  isBlurred: false,
  isPrivate: false,
};

const ANSWERS = {
  ethnicity: 'pakistani',
  languages: ['en', 'ur'],
  prayer: 'always',
  hijab: null,
  beard: null,
  maritalHistory: 'never_married',
  hasChildren: false,
  wantsChildren: 'yes',
  relocate: true,
  bio: 'I teach, and I walk the moors at weekends.',
  heightCm: null,
  education: null,
  sect: null,
  faithBackground: null,
};

export const buildAccount = overrides => ({
  id: randomUUID(),
  email: 'member@example.org',
  emailVerified: true,
  role: 'member',
  language: 'en',
  units: 'km',
  emailNotices: true,
  isPremium: false,
  premiumUntil: null,
  suspensionReason: null,
  supportEmail: 'salam@rifqa.test',
  resendWaitSeconds: 0,
  profiles: [],
  wards: [],
  awaitedHandovers: [],
  ...overrides,
});

const buildCard = () => ({
  id: randomUUID(),
  firstName: 'Yusuf',
  age: 28,
  gender: 'male',
  city: CITY,
  distance: null,
  isVerified: false,
  createdBy: 'self',
  isHandedOver: false,
  faithLevel: 'practicing',
  marriageTimeline: 'within_1y',
  profession: '',
  photo: PHOTO,
});

export const buildMember = overrides => ({
  ...buildCard(),
  ...ANSWERS,
  distance: { value: 12, units: 'km' },
  photos: [PHOTO],
  isSupervised: false,
  isLiked: false,
  interestStatus: null,
  chatId: null,
  waitEndsAt: null,
  receivedInterest: null,
  ...overrides,
});

export const buildOwnProfile = overrides => ({
  ...buildCard(),
  ...ANSWERS,
  photos: [{ key: randomUUID(), ...PHOTO }],
  createdFor: 'self',
  birthDate: '1998-03-01',
  position: POSITION,
  locationSource: 'city',
  photosBlurred: false,
  verification: 'none',
  rejectReason: null,
  status: 'active',
  isPaused: false,
  isTakenDown: false,
  isConfirmed: false,
  isPremium: false,
  waliNames: [],
  pendingInterestCount: 0,
  ...overrides,
});

export const buildMessage = fields => ({
  id: randomUUID(),
  clientId: randomUUID(),
  sequence: 1,
  type: 'text',
  sentAt: '2026-03-01T12:00:00.000Z',
  ...fields,
});

export function buildChat({ profileId, partner }) {
  const id = randomUUID();
  return {
    id,
    profileId,
    partner: { ...partner, isAvailable: true },
    state: 'active',
    isFrozen: false,
    endedBy: null,
    isEndedByReader: false,
    endedByProfileId: null,
    closingNote: null,
    revealTo: [],
    isSupervised: false,
    waliNames: [],
    lastMessage: buildMessage({
      chatId: id,
      senderProfileId: partner.id,
      text: 'Assalamu alaikum.',
    }),
    unreadCount: 0,
    readAt: null,
    partnerReadAt: null,
  };
}
