import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';
import {
  Avatar,
  Card,
  Flex,
  ProgressBar,
  Row,
  Tag,
  Text,
  TouchableRow,
  Wrap,
} from '../../../components';
import { useLocale } from '../../../hooks';
import { TOUCH_TARGET } from '../../../theme';
import { describeRelation } from '../../family';
import { CreatorLine, MemberName } from '../../members';
import { getCompletion } from '../completion';

const NextStepButton = styled(TouchableRow)`
  min-height: ${TOUCH_TARGET}px;
  margin: -8px 0;
`;

const Progress = styled(Flex)`
  min-width: 30%;
`;

export function OwnCard({ profile }) {
  const { t, formatFacts } = useLocale();
  const navigation = useNavigation();
  const { firstName: name, context } = profile;
  const { fraction, nextStep } = getCompletion(profile);

  return (
    <Card>
      <Row $gap={12}>
        <Avatar photo={profile.photo} size={78} />
        <Flex>
          <MemberName variant="heading" member={profile} />
          <Text variant="small" color="textSecondary">
            {formatFacts([describeRelation(t, profile), profile.city.name])}
          </Text>
          <CreatorLine member={profile} />
          <Wrap>
            {context && profile.isConfirmed && (
              <Tag
                tone="verified"
                icon="checkmark"
                label={t('family.confirmedBy', { name, context })}
              />
            )}
            {profile.isPaused && <Tag tone="paid" icon="pause" label={t('profile.paused')} />}
          </Wrap>
        </Flex>
      </Row>
      {nextStep && (
        <NextStepButton
          onPress={() =>
            navigation.navigate(nextStep === 'verification' ? 'Verification' : 'EditProfile')
          }
        >
          <Progress>
            <ProgressBar fraction={fraction} label={t('profile.completion')} />
          </Progress>
          <Text variant="small" weight="bold" color="deepRose" align="right">
            {t(`profile.next.${nextStep}`)}
          </Text>
        </NextStepButton>
      )}
    </Card>
  );
}
