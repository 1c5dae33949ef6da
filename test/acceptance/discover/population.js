import { EARTH_RADIUS_KM, toRadians } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { createWoman, getPositionNorthOfLeeds } from '../../support/members.js';

const DEGREES_PER_KM = 1 / (EARTH_RADIUS_KM * toRadians(1));
const COPIED_COLUMNS = sql`
  owner_account_id, created_for, gender, birth_date, city, lng, location_source, photo_keys,
  photos_blurred, ethnicity, languages, faith_level, prayer, hijab, marital_history, has_children,
  wants_children, marriage_timeline, relocate, bio, profession, created_at`;

/** Adds "Nur 1" at 1 km from Leeds, "Nur 2" at 2 km, and so on. All but the first are SQL copies. */
export async function createNumberedWomen(server, count, overrides) {
  const { profileId } = await createWoman(server, {
    firstName: 'Nur 1',
    createdFor: 'daughter',
    position: getPositionNorthOfLeeds(1),
    ...overrides,
  });
  await server.services.db.execute(sql`
    insert into profiles (id, first_name, lat, ${COPIED_COLUMNS})
    select gen_random_uuid(), 'Nur ' || number, lat + (number - 1) * ${DEGREES_PER_KM}::float8,
      ${COPIED_COLUMNS}
    from profiles, generate_series(2, ${count}) number
    where id = ${profileId}`);
}
