import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import {
  BackButton,
  Column,
  EmptyState,
  Flex,
  Footer,
  Heading,
  IconButton,
  LoadError,
  Notice,
  Row,
  Screen,
  ScrollScreen,
  Skeleton,
  Tag,
  Text,
  Wrap,
} from '../../../components';
import { useLocale } from '../../../hooks';
import { colors, radii, shadows, spacing } from '../../../theme';
import { compareProfiles } from '../compareProfiles';
import { InCommon } from './InCommon';
import { LikeButton } from './LikeButton';
import { CreatorLine } from './MemberLines';
import { PhotoCarousel } from './PhotoCarousel';
import { ProfileFacts } from './ProfileFacts';

const LIKE_POSITION = { position: 'absolute', top: -30, end: 28 };
const FOOTER_STYLE = [shadows.card, { backgroundColor: colors.surface }];

const Panel = styled(Column)`
  gap: 20px;
  margin-top: -${radii.panel}px;
  padding: 28px ${spacing.lg}px ${spacing.xxl}px;
  border-top-left-radius: ${radii.panel}px;
  border-top-right-radius: ${radii.panel}px;
  background-color: ${colors.page};
`;

const Controls = styled(Row)`
  pointer-events: box-none;
  position: absolute;
  top: 12px;
  right: ${spacing.md}px;
  left: ${spacing.md}px;
  justify-content: space-between;
`;

function Introduction({ member }) {
  const { t, formatName, formatDistance, formatFacts } = useLocale();
  return (
    <Column $gap={spacing.xs}>
      <Wrap>
        <Heading variant="title">{formatName(member)}</Heading>
        {member.isVerified && (
          <Tag tone="verified" icon="checkmark-circle" label={t('verification.status.verified')} />
        )}
      </Wrap>
      <Row>
        <Flex>
          <Text color="textSecondary">{formatFacts([member.profession, member.city.name])}</Text>
        </Flex>
        {member.distance && <Tag icon="location-outline" label={formatDistance(member.distance)} />}
      </Row>
      <CreatorLine hasIcon variant="small" member={member} />
    </Column>
  );
}

function MissingProfile({ query: { error, refetch } }) {
  const { t } = useLocale();
  if (!error) return <Skeleton height={300} count={2} />;
  if (error.code !== 'profile_unavailable') return <LoadError error={error} onRetry={refetch} />;
  return (
    <EmptyState
      icon="leaf-outline"
      title={t('member.goneTitle')}
      message={t('member.goneMessage')}
    />
  );
}

/** The whole profile that `query` loads. With a `viewer`, it can be liked and is compared to theirs. */
export function ProfileView({ query, viewer, footer, onOpenMenu }) {
  const { t } = useLocale();
  const member = query.data;
  if (!member || query.error?.code === 'profile_unavailable') {
    return (
      <ScrollScreen>
        <MissingProfile query={query} />
      </ScrollScreen>
    );
  }

  const comparison = viewer && compareProfiles(viewer, member);
  return (
    <Screen background="page">
      <Flex>
        <ScrollView tabIndex={0}>
          <PhotoCarousel photos={member.photos} />
          <Panel>
            <Introduction member={member} />
            {viewer && <LikeButton member={member} size={60} style={LIKE_POSITION} />}
            {member.isSupervised && (
              <Notice
                tone="wali"
                icon="shield-checkmark"
                message={t('member.supervised', { name: member.firstName })}
              />
            )}
            {viewer && <InCommon viewer={viewer} member={member} comparison={comparison} />}
            <ProfileFacts member={member} sharedFields={comparison?.sharedFields} />
          </Panel>
        </ScrollView>
        <Controls>
          <BackButton variant="scrim" size={44} />
          {onOpenMenu && (
            <IconButton
              variant="scrim"
              size={44}
              icon="ellipsis-horizontal"
              label={t('common.more')}
              onPress={onOpenMenu}
            />
          )}
        </Controls>
      </Flex>
      {footer && <Footer style={FOOTER_STYLE}>{footer}</Footer>}
    </Screen>
  );
}
