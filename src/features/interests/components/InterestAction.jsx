import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, Notice, Sheet } from '../../../components';
import { useLocale, useSheet } from '../../../hooks';
import { useActiveProfile } from '../../session';
import { AnswerButtons } from './AnswerButtons';
import { InterestComposer } from './InterestComposer';
import { InterestMessage } from './InterestMessage';

/** The main button of Profile Detail: send, sent, answer or open the chat. */
export function InterestAction({ member }) {
  const { t, formatDateTime } = useLocale();
  const navigation = useNavigation();
  const profile = useActiveProfile();
  const sheet = useSheet();
  const [unsentMessage, setUnsentMessage] = useState('');
  const { chatId, interestStatus, receivedInterest, waitEndsAt } = member;

  if (interestStatus === 'accepted') {
    return (
      <Button
        variant="gradient"
        icon="chatbubble-ellipses-outline"
        label={t('interests.openChat')}
        isLoading={!chatId}
        onPress={() => navigation.navigate('Chat', { chatId }, { pop: true })}
      />
    );
  }
  if (interestStatus === 'received') {
    return (
      <>
        <Button
          variant="gradient"
          icon="mail-open-outline"
          label={t('interests.answer')}
          isLoading={!receivedInterest}
          onPress={() => sheet.open('answer')}
        />
        {sheet.name === 'answer' && receivedInterest && (
          <Sheet
            title={member.firstName}
            footer={<AnswerButtons interestId={receivedInterest.id} member={member} />}
            onClose={sheet.close}
          >
            <InterestMessage text={receivedInterest.message} />
          </Sheet>
        )}
      </>
    );
  }
  if (interestStatus === 'sent') {
    const openSentInterests = () =>
      navigation.popTo('Tabs', { screen: 'Interests', params: { direction: 'sent' } });
    return (
      <Button
        variant="soft"
        icon="checkmark"
        label={t('member.interest.sent')}
        onPress={openSentInterests}
      />
    );
  }
  if (waitEndsAt) {
    return (
      <Notice
        icon="time-outline"
        message={t('errors.interest_wait', { time: formatDateTime(waitEndsAt) })}
      />
    );
  }
  if (profile.isPaused) {
    return <Notice icon="pause-circle-outline" message={t('errors.profile_paused')} />;
  }

  function closeComposer(message) {
    setUnsentMessage(message);
    sheet.close();
  }

  return (
    <>
      <Button
        variant="gradient"
        icon="mail-outline"
        label={t('interests.send')}
        onPress={() => sheet.open('composer')}
      />
      {sheet.name === 'composer' && (
        <InterestComposer member={member} initialMessage={unsentMessage} onClose={closeComposer} />
      )}
    </>
  );
}
