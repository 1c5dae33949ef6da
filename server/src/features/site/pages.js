import { PUBLIC } from '../../http/authorize.js';

/** A link under /app/ reaches the server only when the app is not installed. */
export async function registerSitePages(app) {
  for (const path of ['/', '/app/:screen']) {
    app.get(path, PUBLIC, (request, reply) =>
      reply.sendPage({ name: 'home', showsStoreLinks: true }),
    );
  }
}
