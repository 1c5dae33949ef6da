import { registerAccountPages } from '../features/accounts/pages.js';
import { registerAccountRoutes } from '../features/accounts/routes.js';
import { registerChatRoutes } from '../features/chats/routes.js';
import { registerDeletionPages } from '../features/deletion/pages.js';
import { registerDeletionRoutes } from '../features/deletion/routes.js';
import { registerDiscoverRoutes } from '../features/discover/routes.js';
import { registerExploreRoutes } from '../features/explore/routes.js';
import { registerExportPages } from '../features/export/pages.js';
import { registerExportRoutes } from '../features/export/routes.js';
import { registerFamilyPages } from '../features/family/pages.js';
import { registerFamilyRoutes } from '../features/family/routes.js';
import { registerInterestRoutes } from '../features/interests/routes.js';
import { registerLegalPages } from '../features/legal/pages.js';
import { registerMediaRoutes } from '../features/media/routes.js';
import { registerConsolePages } from '../features/moderation/pages.js';
import { registerNoticePages } from '../features/notices/pages.js';
import { registerPremiumRoutes } from '../features/premium/routes.js';
import { registerProfileRoutes } from '../features/profiles/routes.js';
import { registerSafetyPages } from '../features/safety/pages.js';
import { registerSafetyRoutes } from '../features/safety/routes.js';
import { registerSitePages } from '../features/site/pages.js';
import { registerSiteRoutes } from '../features/site/routes.js';
import { registerVerificationRoutes } from '../features/verification/routes.js';
import { registerWaliPages } from '../features/wali/pages.js';
import { registerWaliRoutes } from '../features/wali/routes.js';

/** Routes that answer in JSON. */
export const API_ROUTES = [
  registerAccountRoutes,
  registerChatRoutes,
  registerDeletionRoutes,
  registerDiscoverRoutes,
  registerExploreRoutes,
  registerExportRoutes,
  registerFamilyRoutes,
  registerInterestRoutes,
  registerMediaRoutes,
  registerPremiumRoutes,
  registerProfileRoutes,
  registerSafetyRoutes,
  registerSiteRoutes,
  registerVerificationRoutes,
  registerWaliRoutes,
];

/** Routes that take HTML forms and answer in HTML, refusals included. */
export const PAGE_ROUTES = [
  registerAccountPages,
  registerConsolePages,
  registerDeletionPages,
  registerExportPages,
  registerFamilyPages,
  registerLegalPages,
  registerNoticePages,
  registerSafetyPages,
  registerSitePages,
  registerWaliPages,
];
