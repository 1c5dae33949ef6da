import { useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import {
  Column,
  EmptyState,
  ErrorBar,
  Flex,
  Footer,
  Heading,
  LoadError,
  Notice,
  Row,
  ScrollScreen,
  Skeleton,
  Tag,
  Text,
  Wrap,
} from '../../../components';
import { useLocale } from '../../../hooks';
import { colors, radii, shadows, spacing } from '../../../theme';
import { compareProfiles } from '../compareProfiles';
import { LikeButton } from './LikeButton';
import { CreatorLine } from './MemberLines';
import { PhotoCarousel } from './PhotoCarousel';
import { ProfileComparison } from './ProfileComparison';
import { ProfileFacts } from './ProfileFacts';
import { HEADER_HEIGHT, ProfileToolbar } from './ProfileToolbar';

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

function MissingProfile({ query: { error, refetch }, unavailableAction }) {
  const { t } = useLocale();
  if (!error) return <Skeleton height={300} count={2} />;
  if (error.code !== 'profile_unavailable') return <LoadError error={error} onRetry={refetch} />;
  return (
    <EmptyState icon="leaf-outline" title={t('member.goneTitle')} message={t('member.goneMessage')}>
      {unavailableAction}
    </EmptyState>
  );
}

/** The part of a profile that its card does not hold. */
function Details({ query: { data: member, error, refetch }, viewer }) {
  const { t } = useLocale();
  if (!member) {
    return error ? <ErrorBar error={error} onRetry={refetch} /> : <Skeleton height={104} />;
  }

  const comparison = viewer && compareProfiles(viewer, member);
  return (
    <>
      {member.isSupervised && (
        <Notice
          tone="wali"
          icon="shield-checkmark"
          message={t('member.supervised', { name: member.firstName })}
        />
      )}
      {viewer && <ProfileComparison viewer={viewer} member={member} comparison={comparison} />}
      <ProfileFacts member={member} sharedFields={comparison?.sharedFields} />
    </>
  );
}

/**
 * The whole profile that `query` loads, starting from its `card` if there is one. With a `viewer`,
 * it can be liked and is compared to theirs. `unavailableAction` shows when the profile has gone.
 */
export function ProfileView({ query, card, viewer, footer, unavailableAction, onOpenMenu }) {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [isOverPhoto, setIsOverPhoto] = useState(true);
  const member = query.data ?? card;
  if (!member || query.error?.code === 'profile_unavailable') {
    return (
      <ScrollScreen>
        <MissingProfile query={query} unavailableAction={unavailableAction} />
      </ScrollScreen>
    );
  }

  const photos = member.photos ?? [member.photo].filter(Boolean);
  const photoEndOffset = width - radii.panel - HEADER_HEIGHT;
  return (
    <Flex style={{ backgroundColor: colors.page }}>
      <ScrollView
        tabIndex={0}
        contentContainerStyle={{ paddingBottom: footer ? 0 : insets.bottom }}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setIsOverPhoto(nativeEvent.contentOffset.y < photoEndOffset)}
      >
        <PhotoCarousel photos={photos} size={{ width, height: width + insets.top }} />
        <Panel>
          <Introduction member={member} />
          {viewer && 'isLiked' in member && (
            <LikeButton member={member} size={60} style={LIKE_POSITION} />
          )}
          <Details query={query} viewer={viewer} />
        </Panel>
      </ScrollView>
      <ProfileToolbar member={member} isOverPhoto={isOverPhoto} onOpenMenu={onOpenMenu} />
      {footer && <Footer style={FOOTER_STYLE}>{footer}</Footer>}
    </Flex>
  );
}
