import { useWindowDimensions, View } from 'react-native';
import styled from 'styled-components/native';
import { Column, Gradient, Photo, Tag, Text, Touchable, Wrap } from '../../../components';
import { useLocale } from '../../../hooks';
import { radii, spacing } from '../../../theme';
import { LikeButton } from './LikeButton';
import { CreatorLine, MemberName } from './MemberLines';

const HEIGHT_PER_WINDOW_WIDTH = 1.16;
// Long or enlarged text lengthens the card instead of covering the face.
const FACE_HEIGHT_PER_WINDOW_WIDTH = 0.66;
const LIKE_POSITION = { position: 'absolute', end: spacing.md, bottom: 84 };
const FADE_STYLE = { gap: 6, padding: 18, paddingTop: 56 };

const CardPhoto = styled(Photo)`
  border-radius: ${radii.card}px;
`;

const Tags = styled(Wrap)`
  align-items: flex-start;
  align-content: flex-start;
  justify-content: space-between;
  margin-bottom: auto;
  padding: ${spacing.md}px;
`;

// Leaves room for the Like button.
const Details = styled(Column)`
  gap: 6px;
  padding-end: 52px;
`;

/** The card of Discover. Without `onPress` it is a preview, with no controls. */
export function CandidateCard({ member, onPress }) {
  const { t, formatChoice, formatDistance, formatFacts } = useLocale();
  const { width } = useWindowDimensions();
  const content = (
    <CardPhoto photo={member.photo} style={{ minHeight: width * HEIGHT_PER_WINDOW_WIDTH }}>
      <Tags style={{ minHeight: width * FACE_HEIGHT_PER_WINDOW_WIDTH }}>
        {member.distance && (
          <Tag
            isLarge
            tone="scrim"
            icon="location-outline"
            label={formatDistance(member.distance)}
          />
        )}
        {member.photo?.isBlurred && (
          <Tag isLarge tone="scrim" icon="eye-off-outline" label={t('member.photosPrivate')} />
        )}
      </Tags>
      <Gradient name="photoFade" style={FADE_STYLE}>
        <Details>
          {member.interestStatus && (
            <Wrap>
              <Tag icon="mail-outline" label={t(`member.interest.${member.interestStatus}`)} />
            </Wrap>
          )}
          <View>
            <MemberName isOnPhoto variant="heading" member={member} />
            <Text color="onColor" numberOfLines={2}>
              {formatFacts([member.profession, member.city.name])}
            </Text>
          </View>
          <Wrap $gap={6}>
            <Tag
              tone="glass"
              label={formatChoice('faithLevel', member.faithLevel, member.gender)}
            />
            <Tag
              tone="glass"
              label={formatChoice('marriageTimeline', member.marriageTimeline, member.gender)}
            />
          </Wrap>
        </Details>
        <CreatorLine hasIcon variant="small" color="onColor" member={member} />
      </Gradient>
    </CardPhoto>
  );

  if (!onPress) return content;
  return (
    <View testID="candidate-card" style={{ marginBottom: spacing.md }}>
      <Touchable onPress={onPress}>{content}</Touchable>
      <LikeButton member={member} style={LIKE_POSITION} />
    </View>
  );
}
