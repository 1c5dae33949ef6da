import { Refusal } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { PUBLIC } from '../../http/authorize.js';

export async function registerSiteRoutes(app, { services }) {
  const { appId, appleTeamId, androidCertificateSha256 } = services.settings;

  app.get('/health', { ...PUBLIC, logLevel: 'silent' }, async () => {
    await services.db.execute(sql`select`);
    return { status: 'ok' };
  });

  // These two files let links under /app/ open the installed app.
  app.get('/.well-known/apple-app-site-association', PUBLIC, () => {
    if (!appleTeamId) throw new Refusal('not_found');
    const details = [{ appIDs: [`${appleTeamId}.${appId}`], components: [{ '/': '/app/*' }] }];
    return { applinks: { details } };
  });

  app.get('/.well-known/assetlinks.json', PUBLIC, () => {
    if (!androidCertificateSha256) throw new Refusal('not_found');
    const target = {
      namespace: 'android_app',
      package_name: appId,
      sha256_cert_fingerprints: [androidCertificateSha256],
    };
    return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
  });
}
