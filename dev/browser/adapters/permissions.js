import { readPosition } from './location.js';

const STATUS_BY_STATE = { granted: 'granted', prompt: 'denied', denied: 'blocked' };

async function promptForMedia(constraints) {
  const stream = await navigator.mediaDevices.getUserMedia(constraints);
  stream.getTracks().forEach(track => track.stop());
}

// A browser prompts on first use; it has no call that only requests a permission.
const PROMPTS = {
  camera: () => promptForMedia({ video: true }),
  microphone: () => promptForMedia({ audio: true }),
  location: readPosition,
};

export function createPermissions() {
  // After a one-time grant, the Permissions API can still report `prompt`.
  const grantedNames = new Set();

  async function checkPermission(name) {
    const { state } = await navigator.permissions.query({
      name: name === 'location' ? 'geolocation' : name,
    });
    return state === 'prompt' && grantedNames.has(name) ? 'granted' : STATUS_BY_STATE[state];
  }

  async function requestPermission(name) {
    try {
      await PROMPTS[name]();
    } catch {
      return checkPermission(name);
    }
    grantedNames.add(name);
    return 'granted';
  }

  async function openSystemSettings() {
    window.alert('A phone opens its settings here. In a browser, use the icon in the address bar.');
  }

  return { checkPermission, requestPermission, openSystemSettings };
}
