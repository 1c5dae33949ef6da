export function describeEnding(t, chat, wardName) {
  const { partner, endedBy, endedByProfileId, isEndedByReader } = chat;
  if (isEndedByReader) return t('chat.endedByYou');
  if (endedBy === 'wali') return t('chat.endedByWali');
  const endingMember =
    endedByProfileId === partner.id ? partner : { firstName: wardName, gender: 'female' };
  if (!endedByProfileId || !endingMember.firstName) return t('chat.ended');
  return t('chat.endedBy', { name: endingMember.firstName, context: endingMember.gender });
}
