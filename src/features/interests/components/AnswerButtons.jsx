import { useState } from 'react';
import styled from 'styled-components/native';
import { Button, ConfirmSheet, Wrap } from '../../../components';
import { useAction, useLocale } from '../../../hooks';
import { useInterestRequests } from '../useInterestRequests';

const HalfWidthButton = styled(Button)`
  flex-grow: 1;
  min-width: 45%;
`;

export function AnswerButtons({ interestId, member }) {
  const { t } = useLocale();
  const { acceptInterest, declineInterest } = useInterestRequests(member);
  const accept = useAction(acceptInterest);
  const [isDeclining, setIsDeclining] = useState(false);

  return (
    <Wrap $gap={12}>
      <HalfWidthButton
        isCompact
        variant="soft"
        label={t('interests.decline')}
        onPress={() => setIsDeclining(true)}
      />
      <HalfWidthButton
        isCompact
        label={t('interests.accept')}
        isLoading={accept.isPending}
        onPress={() => accept.run(interestId)}
      />
      {isDeclining && (
        <ConfirmSheet
          title={t('interests.declineTitle')}
          message={t('interests.declineMessage', {
            name: member.firstName,
            context: member.gender,
          })}
          confirmLabel={t('interests.decline')}
          onConfirm={() => declineInterest(interestId)}
          onClose={() => setIsDeclining(false)}
        />
      )}
    </Wrap>
  );
}
