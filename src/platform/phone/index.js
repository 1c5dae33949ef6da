import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { NativeModules } from 'react-native';
import { createBilling } from './billing';
import { createDevice } from './device';
import { createFiles } from './files';
import { createImages } from './images';
import { createLocation } from './location';
import { createNetwork } from './network';
import { createPermissions } from './permissions';
import { createPlayer } from './player';
import { createRecorder } from './recorder';
import { createTokenStore } from './tokenStore';
import { CachedImage } from './views/CachedImage';
import { DatePicker } from './views/DatePicker';
import { Gradient } from './views/Gradient';
import { RadiusMap } from './views/RadiusMap';
import { Viewfinder } from './views/Viewfinder';

/** @returns {import('../interfaces').Platform} */
export function createPhonePlatform() {
  const { serverUrl, hasMapsKey } = NativeModules.RifqaBuildSettings.getConstants();

  return {
    config: { serverUrl, linkPrefixes: ['rifqa://', `${serverUrl}/app`] },
    tokenStore: createTokenStore(),
    storage: createAsyncStorage('rifqa'),
    network: createNetwork({ serverUrl }),
    device: createDevice(),
    permissions: createPermissions(),
    location: createLocation(),
    images: createImages(),
    files: createFiles(),
    recorder: createRecorder(),
    player: createPlayer(),
    billing: createBilling(),
    views: {
      Gradient,
      CachedImage,
      DatePicker,
      Viewfinder,
      // The Google Maps SDK crashes when a map is mounted without a key.
      RadiusMap: hasMapsKey ? RadiusMap : null,
    },
  };
}
