import { randomUUID } from 'node:crypto';
import { LIMITS, MINUTE_MS } from '@rifqa/rules';
import { createReader } from '../../server/src/access/chats.js';
import { sendMessages } from '../../server/src/features/chats/sendMessages.js';
import { markRead } from '../../server/src/features/chats/readMarks.js';
import { acceptInterest, sendInterest } from '../../server/src/features/interests/interests.js';
import { storeUpload } from '../../server/src/features/media/uploads.js';
import { uploadPortrait } from './records.js';
import { createVoiceNote } from './voiceNote.js';

const MINUTES_BETWEEN_MESSAGES = 3;
const SAMPLE_WAVEFORM = Array.from({ length: LIMITS.waveformBars }, (_, index) =>
  Math.round(25 + 75 * Math.abs(Math.sin(index * 1.9) * Math.cos(index * 0.4))),
);

/** Returns services whose clock is `minuteCount` minutes in the past. */
export const rewindClock = (services, minuteCount) => ({
  ...services,
  clock: { now: () => new Date(services.clock.now() - minuteCount * MINUTE_MS) },
});

export const seedInterest = (services, sender, recipient, message) =>
  sendInterest(services, sender, { toProfileId: recipient.id, message });

async function buildContent(services, sender, content) {
  const { ownerAccountId } = sender;
  if (content.voiceSeconds) {
    const bytes = await createVoiceNote(content.voiceSeconds);
    const mediaKey = await storeUpload(services, { ownerAccountId, purpose: 'voice', bytes });
    return { type: 'voice', mediaKey, waveform: SAMPLE_WAVEFORM };
  }
  if (content.isPhoto) {
    const mediaKey = await uploadPortrait(services, sender, {
      ownerAccountId,
      purpose: 'chat_photo',
      variant: 1,
    });
    return { type: 'photo', mediaKey };
  }
  return { type: 'text', text: content };
}

/** Opens a chat from `[sender, content]` lines. The first line is the interest that began it. */
export async function seedChat(
  services,
  { recipient, minutesAgo, lines: [[suitor, opening], ...lines] },
) {
  const openingServices = rewindClock(services, minutesAgo);
  const { id } = await seedInterest(openingServices, suitor, recipient, opening);
  const { chatId } = await acceptInterest(openingServices, recipient, id);

  for (const [index, [sender, content]] of lines.entries()) {
    const lineServices = rewindClock(services, minutesAgo - (index + 1) * MINUTES_BETWEEN_MESSAGES);
    const reader = createReader(sender.ownerAccountId, sender.id);
    const draft = {
      chatId,
      senderProfileId: sender.id,
      clientId: randomUUID(),
      ...(await buildContent(lineServices, sender, content)),
    };
    const [message] = await sendMessages(lineServices, [{ reader, draft }]);
    await markRead(lineServices, reader, { chatId, readAt: message.sentAt });
  }
  return chatId;
}
