import { useNavigation } from '@react-navigation/native';
import { DAY_MS, LIMITS } from '@rifqa/rules';
import styled from 'styled-components/native';
import {
  Avatar,
  Button,
  Card,
  ConfirmSheet,
  Flex,
  IconButton,
  Row,
  Tag,
  Text,
  TouchableRow,
  Wrap,
} from '../../../components';
import { useLocale, useSheet } from '../../../hooks';
import { CreatorLine, MemberName } from '../../members';
import { SafetyMenu } from '../../safety';
import { useInterestRequests } from '../useInterestRequests';
import { AnswerButtons } from './AnswerButtons';
import { InterestMessage } from './InterestMessage';

const Frame = styled(Card)`
  margin-bottom: 14px;
`;

const MemberButton = styled(TouchableRow)`
  flex: 1;
`;

function StateTags({ interest: { state, createdAt, expiresAt } }) {
  const { t, formatDay } = useLocale();
  const dayCount = Math.ceil((new Date(expiresAt) - Date.now()) / DAY_MS);
  const count = Math.min(LIMITS.interestLifetimeDays, Math.max(1, dayCount));
  return (
    <Wrap>
      <Tag
        tone={state === 'accepted' ? 'verified' : 'neutral'}
        label={t(`interests.states.${state}`)}
      />
      {state === 'pending' && <Tag label={t('interests.daysLeft', { count })} />}
      <Text variant="caption" color="textMuted">
        {formatDay(createdAt)}
      </Text>
    </Wrap>
  );
}

export function InterestCard({ interest, direction }) {
  const { t, formatDistance, formatFacts } = useLocale();
  const navigation = useNavigation();
  const sheet = useSheet();
  const { id, member, state, chatId } = interest;
  const { withdrawInterest } = useInterestRequests(member);

  return (
    <Frame>
      <Row $gap={0}>
        <MemberButton onPress={() => navigation.navigate('ProfileDetail', { memberId: member.id })}>
          <Avatar photo={member.photo} size={58} />
          <Flex>
            <MemberName member={member} />
            <Text variant="caption" color="textSecondary">
              {formatFacts([member.city.name, formatDistance(member.distance)])}
            </Text>
            <CreatorLine member={member} />
          </Flex>
        </MemberButton>
        <IconButton
          variant="plain"
          size={44}
          color="textMuted"
          icon="ellipsis-vertical"
          label={t('common.more')}
          onPress={() => sheet.open('menu')}
        />
      </Row>
      <InterestMessage text={interest.message} />
      <StateTags interest={interest} />

      {state === 'pending' && direction === 'received' && (
        <AnswerButtons interestId={id} member={member} />
      )}
      {state === 'pending' && direction === 'sent' && (
        <Button
          isCompact
          variant="soft"
          label={t('interests.withdraw')}
          onPress={() => sheet.open('withdraw')}
        />
      )}
      {state === 'accepted' && (
        <Button
          isCompact
          variant="soft"
          label={t('interests.openChat')}
          onPress={() => navigation.navigate('Chat', { chatId })}
        />
      )}

      {sheet.name === 'menu' && <SafetyMenu member={member} onClose={sheet.close} />}
      {sheet.name === 'withdraw' && (
        <ConfirmSheet
          title={t('interests.withdrawTitle')}
          message={t('interests.withdrawMessage', { name: member.firstName })}
          confirmLabel={t('interests.withdraw')}
          onConfirm={() => withdrawInterest(id)}
          onClose={sheet.close}
        />
      )}
    </Frame>
  );
}
