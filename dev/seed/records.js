import { LIMITS, newProfileSchema, parseInput } from '@rifqa/rules';
import { requireOwnProfile } from '../../server/src/access/profiles.js';
import { insertAccount } from '../../server/src/features/accounts/accounts.js';
import { storeUpload } from '../../server/src/features/media/uploads.js';
import { createProfile } from '../../server/src/features/profiles/createProfile.js';
import {
  decideVerification,
  issuePose,
  submitSelfie,
} from '../../server/src/features/verification/attempts.js';
import { TEST_PASSWORD } from './logins.js';
import { renderPortrait } from './portraits.js';

// The seed goes through the server's own functions, so its data obeys every rule.

export const seedAccount = (services, email, role = 'member') =>
  insertAccount(services, {
    email,
    role,
    password: TEST_PASSWORD,
    language: 'en',
    emailVerified: true,
  });

/** Uploads a portrait of `person`, who is a profile or its answers, and returns the media key. */
export async function uploadPortrait(services, person, { ownerAccountId, purpose, variant }) {
  const bytes = await renderPortrait({
    seed: person.firstName + person.birthDate.slice(4),
    gender: person.gender,
    hasHijab: person.gender === 'female' && person.hijab !== 'none',
    hasBeard: person.gender === 'male' && person.beard !== 'none',
    variant,
  });
  return storeUpload(services, { ownerAccountId, purpose, bytes });
}

/** Submits a selfie and returns the id of the pending attempt. */
export async function seedSelfie(services, profile) {
  const { id } = await issuePose(services, profile);
  const upload = { ownerAccountId: profile.ownerAccountId, purpose: 'selfie', variant: 2 };
  await submitSelfie(services, profile, await uploadPortrait(services, profile, upload));
  return id;
}

export async function seedProfile(services, account, { photoCount, isVerified, ...answers }) {
  const photoKeys = await Promise.all(
    Array.from({ length: Math.min(photoCount, LIMITS.photosPerProfile) }, (_, variant) =>
      uploadPortrait(services, answers, {
        ownerAccountId: account.id,
        purpose: 'profile_photo',
        variant,
      }),
    ),
  );
  const profileId = await createProfile(
    services,
    account,
    parseInput(newProfileSchema, { ...answers, photoKeys }),
  );
  const profile = await requireOwnProfile(services, account, profileId);
  if (isVerified) await decideVerification(services, await seedSelfie(services, profile));
  return profile;
}
