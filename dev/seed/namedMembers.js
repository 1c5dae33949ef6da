import { addDays } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { acceptWaliInvitation, inviteWali } from '../../server/src/features/wali/invitations.js';
import { TEST_LOGINS } from './logins.js';
import { generateAnswers, seedMember } from './population.js';
import { seedAccount, seedProfile } from './records.js';
import { CITIES } from './samples.js';

const COMMON_ANSWERS = {
  createdFor: 'self',
  city: CITIES.leeds,
  position: null,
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
  photosBlurred: false,
  photoCount: 3,
  isVerified: true,
};

const describeWoman = (firstName, age, answers) => ({
  ...COMMON_ANSWERS,
  gender: 'female',
  firstName,
  age,
  ...answers,
});
const describeMan = (firstName, age, answers) => ({
  ...COMMON_ANSWERS,
  gender: 'male',
  firstName,
  age,
  ...answers,
});

const MEMBERS = {
  amina: describeWoman('Amina', 26, { photosBlurred: true, education: null }),
  maryam: describeWoman('Maryam', 27, {
    createdFor: 'daughter',
    profession: 'Pharmacist',
    city: CITIES.bradford,
  }),
  idris: describeMan('Idris', 30, {
    isVerified: false,
    profession: 'Teacher',
    city: CITIES.keighley,
  }),
  bilal: describeMan('Bilal', 29, {
    createdFor: 'sibling',
    city: CITIES.sheffield,
  }),
  hamza: describeMan('Hamza', 33, { city: CITIES.manchester }),
};

const CHILDREN = {
  safiya: describeWoman('Safiya', 24, {
    createdFor: 'daughter',
    photosBlurred: true,
    isVerified: false,
    education: null,
  }),
  yusuf: describeMan('Yusuf', 28, { createdFor: 'son' }),
};

async function seedWali(services, wards) {
  const { email } = TEST_LOGINS.wali;
  const account = await seedAccount(services, email, 'wali');
  for (const ward of wards) {
    await inviteWali(services, ward, { name: 'Ahmed', email, language: 'en' });
    const invitation = await services.db.queryRow(
      sql`select * from wali_links where ward_profile_id = ${ward.id}`,
    );
    await acceptWaliInvitation(services, invitation, account.id);
  }
  return account;
}

/** Creates the test logins and the people in their chats, and returns them by name. */
export async function seedNamedMembers(services) {
  const members = {};
  for (const [name, answers] of Object.entries(MEMBERS)) {
    members[name] = await seedMember(services, name, answers);
  }

  const parent = await seedAccount(services, TEST_LOGINS.parent.email);
  for (const [name, answers] of Object.entries(CHILDREN)) {
    members[name] = await seedProfile(services, parent, generateAnswers(name, answers));
  }

  await services.db.execute(sql`
    update accounts set premium_until = ${addDays(services.clock.now(), 365)}
    where id = ${members.amina.ownerAccountId}`);
  return { ...members, wali: await seedWali(services, [members.amina, members.safiya]) };
}
