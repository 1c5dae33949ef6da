export const LIMITS = {
  emailLength: 254,
  passwordMin: 8,
  passwordMax: 200,
  codeLength: 6,
  codeAttempts: 5,
  resendCooldownSeconds: 60,

  profilesPerAccount: 4,
  ageMin: 18,
  ageMax: 110,
  nameLength: 40,
  professionLength: 60,
  bioLength: 1000,
  spokenLanguages: 8,
  heightMinCm: 120,
  heightMaxCm: 230,
  positionChangesPerDay: 5,

  photosPerProfile: 6,
  photoEdgePixels: 1600,
  imagePixels: 13_000_000,
  uploadBytes: 2 * 1024 * 1024,

  filterAgeMax: 80,
  distanceMinKm: 5,
  distanceMaxKm: 500,
  pageSize: 20,

  interestLength: 300,
  freeInterestsPerDay: 5,
  premiumInterestsPerDay: 30,
  interestLifetimeDays: 30,
  interestWaitDays: 30,

  messageLength: 2000,
  messagePageSize: 50,
  unreadCountMax: 100,
  voiceSeconds: 120,
  waveformBars: 32,
  waveformPeak: 100,

  walisPerProfile: 2,
  invitationLifetimeDays: 7,

  poseLifetimeMinutes: 10,
  verificationsPerDay: 3,
  reportLength: 1000,
  evidenceMessages: 20,
  evidenceRetentionDays: 90,
};

/** Identifies the terms that a new account agrees to. Change it when their text changes. */
export const CONSENT_VERSION = '2027-01';
