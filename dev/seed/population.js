import { hash } from 'node:crypto';
import { CHOICES } from '@rifqa/rules';
import PQueue from 'p-queue';
import { seedAccount, seedProfile } from './records.js';
import { BIO_SENTENCES, FIRST_NAMES, HERITAGES, PROFESSIONS } from './samples.js';

const SPREAD_DEGREES = 0.16;

/** Returns a function that gives the same numbers from 0 to 1 for the same `seed`. */
function createRandom(seed) {
  let drawCount = 0;
  return () => {
    drawCount += 1;
    return hash('sha256', `${seed} ${drawCount}`, 'buffer').readUInt32BE() / 2 ** 32;
  };
}

/** Returns believable wizard answers. `fixedAnswers` needs a `gender` and a `city`. */
export function generateAnswers(seed, { age, ...fixedAnswers }) {
  const drawNumber = createRandom(seed);
  const pickItem = items => items[Math.floor(drawNumber() * items.length)];
  const pickEarlyItem = items => items[Math.floor(drawNumber() ** 3 * items.length)];
  const { gender, city } = fixedAnswers;
  const child = gender === 'male' ? 'son' : 'daughter';
  const createdFor = fixedAnswers.createdFor ?? pickEarlyItem(['self', child, 'sibling']);
  const firstName = fixedAnswers.firstName ?? pickItem(FIRST_NAMES[gender]);
  const birthYear = new Date().getUTCFullYear() - 1 - (age ?? 22 + Math.floor(drawNumber() * 16));
  const maritalHistory = drawNumber() < 0.85 ? 'never_married' : pickItem(['divorced', 'widowed']);
  const drawOffset = () => (drawNumber() - 0.5) * SPREAD_DEGREES;

  return {
    ...(HERITAGES.find(heritage => heritage.homeCountry === city.country) ?? pickItem(HERITAGES)),
    createdFor,
    firstName,
    maritalHistory,
    subjectAgrees: true,
    birthDate: `${birthYear}-0${pickItem([2, 3, 5, 6, 8, 9])}-${pickItem([11, 14, 19, 23, 27])}`,
    position:
      createdFor === 'self' ? { lat: city.lat + drawOffset(), lng: city.lng + drawOffset() } : null,
    faithLevel: pickEarlyItem(CHOICES.faithLevel.slice(0, 3)),
    prayer: pickEarlyItem(CHOICES.prayer.slice(0, 3)),
    hijab: pickEarlyItem(['hijab', 'sometimes', 'none']),
    beard: pickEarlyItem(['trimmed', 'full', 'none']),
    hasChildren: maritalHistory !== 'never_married' && drawNumber() < 0.5,
    wantsChildren: pickEarlyItem(CHOICES.wantsChildren),
    marriageTimeline: pickItem(CHOICES.marriageTimeline),
    relocate: drawNumber() < 0.6,
    bio: BIO_SENTENCES[createdFor === 'self' ? 'self' : 'family']
      .map(pickItem)
      .join(' ')
      .replace('NAME', firstName),
    profession: pickItem(PROFESSIONS),
    education: pickEarlyItem(['bachelor', 'master', 'doctorate']),
    sect: pickEarlyItem(CHOICES.sect),
    faithBackground: drawNumber() < 0.93 ? 'born_muslim' : 'revert',
    heightCm: Math.round((gender === 'male' ? 168 : 154) + drawNumber() * 20),
    photosBlurred: gender === 'female' && drawNumber() < 0.3,
    photoCount: pickItem([1, 2, 3]),
    isVerified: drawNumber() < 0.45,
    ...fixedAnswers,
  };
}

export async function seedMember(services, seed, fixedAnswers) {
  const account = await seedAccount(services, `${seed}@rifqa.test`);
  return seedProfile(services, account, generateAnswers(seed, fixedAnswers));
}

/** Creates `count` members around `city`, alternating women and men. */
export const seedNeighbours = (services, { city, count, seed }) =>
  new PQueue({ concurrency: 4 }).addAll(
    Array.from({ length: count }, (_, index) => () => {
      const gender = CHOICES.gender[index % 2];
      const names = FIRST_NAMES[gender];
      const firstName = names[(city.id + Math.floor(index / 2)) % names.length];
      return seedMember(services, `${seed}.${index}`, { city, gender, firstName });
    }),
  );
