import sql from 'sql-template-tag';
import { createModerator } from '../../server/src/features/moderation/moderators.js';
import { submitPublicReport } from '../../server/src/features/safety/reports.js';
import { DatabaseSetupError } from '../database.js';
import { seedChats, seedInteractions } from './activity.js';
import { MODERATOR_LOGIN } from './logins.js';
import { seedNamedMembers } from './namedMembers.js';
import { seedCityMembers } from './population.js';
import { seedSelfie } from './records.js';
import { CITIES } from './samples.js';

const MEMBER_COUNTS = {
  leeds: 22,
  bradford: 20,
  manchester: 18,
  sheffield: 12,
  london: 14,
  cairo: 14,
  lahore: 14,
};

/** Accounts are seeded first and the moderator last, which exposes an interrupted run. */
export async function isSeeded({ db }) {
  const { hasAccounts, hasModerator, name } = await db.queryRow(sql`
    select exists (select from accounts) as has_accounts,
      exists (select from moderators) as has_moderator, current_database() as name`);
  if (hasAccounts && !hasModerator) {
    throw new DatabaseSetupError(
      `The database ${name} is not fully seeded. Drop it, or set DATABASE_URL to another.`,
    );
  }
  return hasAccounts;
}

/** `memberCounts` needs at least 20 members in all. Returns the named members. */
export async function seedDatabase(services, memberCounts = MEMBER_COUNTS) {
  const members = await seedNamedMembers(services);
  const population = [];
  for (const [seed, count] of Object.entries(memberCounts)) {
    population.push(...(await seedCityMembers(services, { city: CITIES[seed], count, seed })));
  }

  await seedChats(services, members);
  for (const profile of [members.amina, members.idris, members.safiya, members.yusuf]) {
    const others = population.filter(other => other.gender !== profile.gender).slice(0, 10);
    await seedInteractions(services, profile, others);
  }

  await seedSelfie(services, members.safiya);
  const report = {
    email: 'someone@rifqa.test',
    firstName: 'Bilal',
    city: 'Sheffield',
    details: 'I think my sister made a profile of me.',
  };
  await submitPublicReport(services, report, '127.0.0.1');
  await createModerator(services, MODERATOR_LOGIN);
  return members;
}
