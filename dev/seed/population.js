import { hash } from 'node:crypto';
import { CHOICES } from '@rifqa/rules';
import PQueue from 'p-queue';
import { seedAccount, seedProfile } from './records.js';
import { BIO_SENTENCES, FIRST_NAMES, HERITAGES, PROFESSIONS } from './samples.js';

const SPREAD_DEGREES = 0.16;

/** Returns a function that gives the same numbers from 0 to 1 for the same `seed`. */
function createRandom(seed) {
  let callCount = 0;
  return () => {
    callCount += 1;
    return hash('sha256', `${seed} ${callCount}`, 'buffer').readUInt32BE() / 2 ** 32;
  };
}

/** Returns realistic wizard answers. `fixedAnswers` needs a `gender` and a `city`. */
export function generateAnswers(seed, { age, ...fixedAnswers }) {
  const getRandomNumber = createRandom(seed);
  const pickItem = items => items[Math.floor(getRandomNumber() * items.length)];
  const pickSkewedItem = items => items[Math.floor(getRandomNumber() ** 3 * items.length)];
  const { gender, city } = fixedAnswers;
  const child = gender === 'male' ? 'son' : 'daughter';
  const createdFor = fixedAnswers.createdFor ?? pickSkewedItem(['self', child, 'sibling']);
  const firstName = fixedAnswers.firstName ?? pickItem(FIRST_NAMES[gender]);
  const birthYear =
    new Date().getUTCFullYear() - 1 - (age ?? 22 + Math.floor(getRandomNumber() * 16));
  const maritalHistory =
    getRandomNumber() < 0.85 ? 'never_married' : pickItem(['divorced', 'widowed']);
  const getRandomOffset = () => (getRandomNumber() - 0.5) * SPREAD_DEGREES;

  return {
    ...(HERITAGES.find(heritage => heritage.homeCountry === city.country) ?? pickItem(HERITAGES)),
    createdFor,
    firstName,
    maritalHistory,
    subjectAgrees: true,
    birthDate: `${birthYear}-0${pickItem([2, 3, 5, 6, 8, 9])}-${pickItem([11, 14, 19, 23, 27])}`,
    position:
      createdFor === 'self'
        ? { lat: city.lat + getRandomOffset(), lng: city.lng + getRandomOffset() }
        : null,
    faithLevel: pickSkewedItem(CHOICES.faithLevel.slice(0, 3)),
    prayer: pickSkewedItem(CHOICES.prayer.slice(0, 3)),
    hijab: pickSkewedItem(['hijab', 'sometimes', 'none']),
    beard: pickSkewedItem(['trimmed', 'full', 'none']),
    hasChildren: maritalHistory !== 'never_married' && getRandomNumber() < 0.5,
    wantsChildren: pickSkewedItem(CHOICES.wantsChildren),
    marriageTimeline: pickItem(CHOICES.marriageTimeline),
    relocate: getRandomNumber() < 0.6,
    bio: BIO_SENTENCES[createdFor === 'self' ? 'self' : 'family']
      .map(pickItem)
      .join(' ')
      .replace('NAME', firstName),
    profession: pickItem(PROFESSIONS),
    education: pickSkewedItem(['bachelor', 'master', 'doctorate']),
    sect: pickSkewedItem(CHOICES.sect),
    faithBackground: getRandomNumber() < 0.93 ? 'born_muslim' : 'revert',
    heightCm: Math.round((gender === 'male' ? 168 : 154) + getRandomNumber() * 20),
    photosBlurred: gender === 'female' && getRandomNumber() < 0.3,
    photoCount: pickItem([1, 2, 3]),
    isVerified: getRandomNumber() < 0.45,
    ...fixedAnswers,
  };
}

export async function seedMember(services, seed, fixedAnswers) {
  const account = await seedAccount(services, `${seed}@rifqa.test`);
  return seedProfile(services, account, generateAnswers(seed, fixedAnswers));
}

/** Creates `count` members around `city`, alternating women and men. */
export const seedCityMembers = (services, { city, count, seed }) =>
  new PQueue({ concurrency: 4 }).addAll(
    Array.from({ length: count }, (_, index) => () => {
      const gender = CHOICES.gender[index % 2];
      const names = FIRST_NAMES[gender];
      const firstName = names[(city.id + Math.floor(index / 2)) % names.length];
      return seedMember(services, `${seed}.${index}`, { city, gender, firstName });
    }),
  );
