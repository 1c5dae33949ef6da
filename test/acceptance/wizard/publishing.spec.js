import { expectHeading, getAlert, pressButton } from '../../support/browser/actions.js';
import { expect, test } from '../../support/browser/fixtures.js';
import { createAccount, LEEDS } from '../../support/members.js';
import {
  chooseCityPosition,
  chooseCreator,
  completeDetails,
  publishProfile,
  startOwnProfile,
} from './wizardActions.js';

test('a refused location falls back to the city', async ({ server, openPhone }) => {
  const account = await createAccount(server);
  const page = await openPhone(account, { permissions: [] });
  await startOwnProfile(page);
  await completeDetails(page, { firstName: 'Idris' });

  await pressButton(page, 'Use my location');

  await expect(getAlert(page, 'Distances will be measured from Leeds')).toBeVisible();
  await publishProfile(page);
  const [{ locationSource, position, city }] = (await account.get('/auth/me')).profiles;
  expect(locationSource).toBe('city');
  expect(city.id).toBe(LEEDS.id);
  expect(position).toEqual({ lat: city.lat, lng: city.lng });
});

test('a retry after a lost response publishes one profile', async ({ server, openPhone }) => {
  const account = await createAccount(server);
  const page = await openPhone(account);
  await chooseCreator(page, 'My son');
  await completeDetails(page, { firstName: 'Idris' });
  await chooseCityPosition(page);
  await page.route('**/auth/me', route => route.abort());
  await page.route('**/profiles', route => route.fetch().then(() => route.abort()), { times: 1 });
  await pressButton(page, 'Publish profile');
  await expect(getAlert(page, 'We cannot reach Rifqa.')).toBeVisible();

  await page.route('**/profiles', route => page.unroute('**/auth/me').then(() => route.continue()));
  await pressButton(page, 'Retry');

  await expectHeading(page, 'Discover');
  expect((await account.get('/auth/me')).profiles).toHaveLength(1);
});
