import { LIMITS } from './limits.js';

export const MEDIA_PURPOSES = ['profile_photo', 'chat_photo', 'voice', 'selfie'];

export const MEDIA_PURPOSES_BY_MESSAGE_TYPE = { photo: 'chat_photo', voice: 'voice' };

/** Returns the whole seconds that a voice note of `durationSeconds` is shown to last. */
export const toVoiceSeconds = durationSeconds =>
  Math.min(LIMITS.voiceSeconds, Math.max(1, Math.round(durationSeconds)));
