import { readFile } from 'node:fs/promises';
import { SettingsError } from '../../settings.js';
import { createAppleVerifier } from './appleVerifier.js';
import { createGoogleClient } from './googleClient.js';
import { createGoogleVerifier } from './googleVerifier.js';

const APPLE_ROOT_CA_G3_SHA256 = '63343ABFB89A6A03EBB57E9B3F5FA7BE7C4F5C756F3017B3A8C488C3653E9179';
const GOOGLE_URLS = {
  tokenUrl: 'https://oauth2.googleapis.com/token',
  apiUrl: 'https://androidpublisher.googleapis.com',
};

async function readServiceAccount(path) {
  // A JSON syntax error quotes the file, which holds a private key.
  const serviceAccount = await readFile(path, 'utf8')
    .then(JSON.parse)
    .catch(() => null);
  if (!serviceAccount?.client_email || !serviceAccount.private_key) {
    throw new SettingsError(
      'GOOGLE_SERVICE_ACCOUNT_FILE must name a readable JSON file with client_email and private_key',
    );
  }
  return serviceAccount;
}

/**
 * Returns a verifier for each configured store, by store name. A verifier's
 * `verifyReceipt(payload)` resolves to a Purchase (see purchases.js) or throws a Refusal.
 */
export async function createReceiptVerifiers({ settings, clock }) {
  const verifiers = {};
  if (settings.appleEnvironments) {
    verifiers.apple = createAppleVerifier({
      bundleId: settings.appId,
      environments: settings.appleEnvironments.split(','),
      rootFingerprint: APPLE_ROOT_CA_G3_SHA256,
    });
  }
  if (settings.googleServiceAccountFile) {
    const serviceAccount = await readServiceAccount(settings.googleServiceAccountFile);
    const client = createGoogleClient({ ...GOOGLE_URLS, serviceAccount, clock });
    verifiers.google = createGoogleVerifier({ packageName: settings.appId, client, clock });
  }
  return verifiers;
}
