/** The id that a message keeps from the outbox into the thread. */
export const getMessageKey = message =>
  message.clientId
    ? `${message.senderProfileId ?? message.profileId} ${message.clientId}`
    : message.id;
