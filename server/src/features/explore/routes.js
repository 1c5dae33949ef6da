import { EXPLORE_LISTS, pageQuerySchema } from '@rifqa/rules';
import { addLike, removeLike } from './likes.js';
import { countEntries, LIST_NAMES, listEntries, markListSeen } from './lists.js';
import { recordVisit } from './visits.js';

const PATH = '/profiles/:profileId';

export async function registerExploreRoutes(app, { services }) {
  app.get(`${PATH}/explore`, ({ profile }) => countEntries(services, profile));

  for (const listName of LIST_NAMES) {
    app.get(
      `${PATH}/explore/${listName}`,
      { schema: { querystring: pageQuerySchema } },
      ({ profile, query }) => listEntries(services, profile, { listName, cursor: query.cursor }),
    );
  }

  for (const listName of EXPLORE_LISTS) {
    app.post(`${PATH}/explore/${listName}/seen`, ({ profile }) =>
      markListSeen(services, profile, listName),
    );
  }

  app.put(`${PATH}/members/:memberId/like`, ({ profile, params }) =>
    addLike(services, profile, params.memberId),
  );

  app.delete(`${PATH}/members/:memberId/like`, ({ profile, params }) =>
    removeLike(services, profile, params.memberId),
  );

  app.post(`${PATH}/members/:memberId/visit`, ({ profile, params }) =>
    recordVisit(services, profile, params.memberId),
  );
}
