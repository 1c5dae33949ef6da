import { PUBLIC } from '../server/src/http/authorize.js';
import { MODERATOR_LOGIN, TEST_LOGINS } from './seed/logins.js';
import { seedCityMembers } from './seed/population.js';
import { expireDevSubscriptions } from './standins/devReceiptVerifier.js';

const CITY_MEMBER_COUNT = 16;

/** The routes behind the preview's panel. */
export const createDevRoutes = mailbox =>
  async function registerDevRoutes(app, { services }) {
    app.get('/dev/logins', PUBLIC, () => Object.values(TEST_LOGINS));
    app.get('/dev/moderator', PUBLIC, () => MODERATOR_LOGIN);
    app.get('/dev/mailbox', PUBLIC, () => mailbox.emails);

    app.post('/dev/seed', PUBLIC, async ({ body: { city } }) => {
      const profiles = await seedCityMembers(services, {
        city,
        count: CITY_MEMBER_COUNT,
        seed: Date.now(),
      });
      return { profileCount: profiles.length };
    });

    app.post('/dev/lapse-premium', PUBLIC, async () => {
      await expireDevSubscriptions(services);
      return {};
    });
  };
