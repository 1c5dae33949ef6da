import { createFlagBilling, setBillingOutcome } from '../standins/flagBilling.js';
import { createDevice } from './adapters/device.js';
import { images } from './adapters/images.js';
import { createLocation } from './adapters/location.js';
import { createNetwork } from './adapters/network.js';
import { createPermissions } from './adapters/permissions.js';
import { createPlayer } from './adapters/player.js';
import { createRecorder } from './adapters/recorder.js';
import { createConnectivity } from './connectivity.js';
import { phoneStores } from './currentPhone.js';
import { CachedImage } from './views/CachedImage.jsx';
import { DatePicker } from './views/DatePicker.jsx';
import { Gradient } from './views/Gradient.jsx';
import { RadiusMap } from './views/RadiusMap.jsx';
import { Viewfinder } from './views/Viewfinder.jsx';

const { storage, files, tokenStore, systemStorage, flags } = phoneStores;
const connectivity = createConnectivity(flags);
const permissions = createPermissions();

async function downloadFile(fileName, url) {
  if (!connectivity.isConnected()) {
    throw new TypeError(`Cannot download ${fileName} while offline`);
  }
  return files.downloadFile(fileName, url);
}

/** The Platform of src/platform/interfaces.js, implemented with browser APIs. */
export const browserPlatform = {
  config: { serverUrl: window.location.origin, linkPrefixes: [] },
  tokenStore,
  storage,
  network: createNetwork(connectivity),
  device: createDevice({ systemStorage, flags }),
  permissions,
  location: createLocation(permissions),
  images,
  files: { ...files, downloadFile },
  recorder: createRecorder(),
  player: createPlayer(),
  billing: createFlagBilling({ storage: systemStorage }),
  views: { Gradient, CachedImage, DatePicker, Viewfinder, RadiusMap },
};

export const devControls = {
  setOffline: connectivity.setOffline,
  setBillingOutcome: outcome => setBillingOutcome(systemStorage, outcome),
};
