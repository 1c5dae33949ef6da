import { LIMITS, Refusal, toVoiceSeconds } from '@rifqa/rules';
import { parseBuffer } from 'music-metadata';

// A recorder that is stopped at the limit writes a few more frames.
const DURATION_TOLERANCE_SECONDS = 1;

function getContentType({ container = '', codec = '' }) {
  if (container === 'EBML/webm' && codec === 'OPUS') return 'audio/webm';
  if (codec === 'MPEG-4/AAC') return 'audio/mp4';
  return null;
}

/** Accepts AAC in MP4 and Opus in WebM. The duration comes from the file, not from the client. */
export async function processVoiceNote(bytes) {
  const { format } = await parseBuffer(bytes, undefined, { duration: true }).catch(() => {
    throw new Refusal('audio_unreadable');
  });
  const contentType = getContentType(format);
  if (!contentType || format.hasVideo || !(format.duration > 0)) {
    throw new Refusal('audio_unreadable');
  }
  if (format.duration > LIMITS.voiceSeconds + DURATION_TOLERANCE_SECONDS) {
    throw new Refusal('voice_too_long');
  }
  const durationSec = toVoiceSeconds(format.duration);
  return { contentType, durationSec, renditions: { full: bytes } };
}
