import { createReader } from '../../server/src/access/chats.js';
import { endChat } from '../../server/src/features/chats/lifecycle.js';
import { addLike } from '../../server/src/features/explore/likes.js';
import { recordVisit } from '../../server/src/features/explore/visits.js';
import {
  declineInterest,
  withdrawInterest,
} from '../../server/src/features/interests/interests.js';
import { reportMember } from '../../server/src/features/safety/reports.js';
import { rewindClock, seedChat, seedInterest } from './conversations.js';
import { INTEREST_MESSAGES } from './samples.js';

const DAY_MINUTES = 24 * 60;

export async function seedChats(
  services,
  { amina, maryam, safiya, idris, bilal, hamza, yusuf, wali },
) {
  await seedChat(services, {
    recipient: amina,
    minutesAgo: 40,
    lines: [
      [
        idris,
        'Assalamu alaikum. I teach at a weekend school too. I would be glad to speak, with your wali present.',
      ],
      [amina, 'Wa alaikum assalam. Thank you for writing. Where do you hope to live?'],
      [idris, { voiceSeconds: 42 }],
      [idris, { isPhoto: true }],
      [amina, 'My father would like to speak with you.'],
      [idris, 'It would be an honour. Is Saturday good for him?'],
    ],
  });
  await seedChat(services, {
    recipient: amina,
    minutesAgo: 2 * DAY_MINUTES,
    lines: [
      [bilal, 'Salam. I am writing for my brother, who also hopes to marry this year.'],
      [amina, 'Thank you for writing. Could you tell me more about him?'],
    ],
  });
  await seedChat(services, {
    recipient: maryam,
    minutesAgo: 200,
    lines: [
      [yusuf, 'Assalamu alaikum. I am Yusuf’s mother. Our family would be glad to learn more.'],
      [maryam, 'Wa alaikum assalam. We read about Yusuf together, and Maryam is happy to talk.'],
      [maryam, 'Would your family like to come for tea?'],
    ],
  });
  await seedChat(services, {
    recipient: safiya,
    minutesAgo: DAY_MINUTES,
    lines: [[bilal, INTEREST_MESSAGES[1]]],
  });

  const chatId = await seedChat(services, {
    recipient: amina,
    minutesAgo: 8 * DAY_MINUTES,
    lines: [
      [hamza, INTEREST_MESSAGES[2]],
      [amina, 'Wa alaikum assalam. What would you like to know?'],
      [hamza, 'First, could you lend me the fare to visit? I would return it next week.'],
    ],
  });
  const reader = createReader(wali.id);
  await endChat(services, reader, { chatId });
  await reportMember(services, {
    reader,
    target: hamza,
    chatId,
    reason: 'asks_for_money',
    details: 'He asked my daughter for a loan.',
  });
}

/** Gives `profile` likes, visits, and interests in every state, from ten `others`. */
export async function seedInteractions(services, profile, others) {
  for (const [index, other] of others.entries()) {
    const pastServices = rewindClock(services, 30 + index ** 2 * 150);
    await recordVisit(pastServices, other, profile.id);
    if (index < 6) await addLike(pastServices, other, profile.id);
    if (index % 4 === 1) await addLike(pastServices, profile, other.id);
  }

  const rewindDays = dayCount => rewindClock(services, dayCount * DAY_MINUTES);
  const [first, second, third] = INTEREST_MESSAGES;
  await seedInterest(rewindDays(2), others[0], profile, first);
  await seedInterest(rewindDays(24), others[1], profile, second);
  await seedInterest(rewindDays(0.1), profile, others[5], third);
  await seedInterest(rewindDays(40), profile, others[6], first);
  const declined = await seedInterest(rewindDays(5), profile, others[7], second);
  await declineInterest(rewindDays(4), others[7], declined.id);
  const withdrawn = await seedInterest(rewindDays(9), profile, others[8], third);
  await withdrawInterest(rewindDays(8), profile, withdrawn.id);
}
