import { SECOND_MS } from '@rifqa/rules';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../hooks';
import { ignoreError } from '../../services/ignoreError';

const SIGNAL_INTERVAL_MS = 3 * SECOND_MS;
const INDICATOR_DURATION_MS = 5 * SECOND_MS;

export function useIsPartnerTyping({ id: chatId, partner: { id: partnerId } }) {
  const { events } = useServices().connection;
  const [isTyping, setIsTyping] = useState(false);

  useEffect(() => {
    let hideTimer;
    function showIndicator(signal) {
      if (signal.chatId !== chatId || signal.profileId !== partnerId) return;
      setIsTyping(true);
      clearTimeout(hideTimer);
      hideTimer = setTimeout(() => setIsTyping(false), INDICATOR_DURATION_MS);
    }
    const hideIndicator = message => message.senderProfileId === partnerId && setIsTyping(false);
    events.on('chat.typing', showIndicator);
    events.on('message.new', hideIndicator);
    return () => {
      clearTimeout(hideTimer);
      events.off('chat.typing', showIndicator);
      events.off('message.new', hideIndicator);
    };
  }, [events, chatId, partnerId]);

  return isTyping;
}

/** Returns the function to call on each keystroke. */
export function useTypingSignal({ id: chatId, profileId }) {
  const { connection } = useServices();
  const signalledAtMs = useRef(0);
  return () => {
    if (Date.now() - signalledAtMs.current < SIGNAL_INTERVAL_MS) return;
    signalledAtMs.current = Date.now();
    connection.request('chat.typing', { chatId, profileId }).catch(ignoreError);
  };
}
