import { useNavigation } from '@react-navigation/native';
import { Image, StyleSheet, useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { EmptyState, Gradient, PagedList, Photo, Tag, Touchable, Wrap } from '../../../components';
import { useLocale } from '../../../hooks';
import { radii } from '../../../theme';
import { BrowseButton, CreatorLine, MemberName } from '../../members';
import { useActiveProfile } from '../../session';

const ICONS = { likes: 'heart', visits: 'eye', interests: 'mail', liked: 'heart' };
const HEIGHT_PER_WINDOW_WIDTH = 0.58;
const GUTTER = 7;
const FADE_STYLE = { padding: 12, paddingTop: 28 };

const Tile = styled(Photo)`
  margin: 0 ${GUTTER}px ${2 * GUTTER}px;
  border-radius: ${radii.card}px;
`;

const Tags = styled(Wrap)`
  justify-content: space-between;
  margin-bottom: auto;
  padding: 10px;
`;

function EntryTile({ entry: { member, teaserUri, occurredAt, isNew }, icon, onPressTeaser }) {
  const { t, formatDay, formatTimeOrDay } = useLocale();
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const openProfile = () => navigation.navigate('ProfileDetail', { memberId: member.id });

  return (
    <Touchable
      aria-label={member ? undefined : t('explore.hidden')}
      onPress={member ? openProfile : onPressTeaser}
    >
      <Tile photo={member?.photo} style={{ minHeight: width * HEIGHT_PER_WINDOW_WIDTH }}>
        {teaserUri && <Image source={{ uri: teaserUri }} style={StyleSheet.absoluteFill} />}
        <Tags>
          <Tag
            tone="scrim"
            icon={isNew ? null : icon}
            label={member ? formatTimeOrDay(occurredAt) : formatDay(occurredAt)}
          />
          {isNew && <Tag label={t('explore.new')} />}
        </Tags>
        {member && (
          <Gradient name="photoFade" style={FADE_STYLE}>
            <MemberName isOnPhoto member={member} />
            <CreatorLine color="onColor" member={member} />
          </Gradient>
        )}
      </Tile>
    </Touchable>
  );
}

/** Two columns of one Explore list: members when it is unlocked, and teasers when it is not. */
export function EntryGrid({ listName, list, onPressTeaser }) {
  const { t } = useLocale();
  const { context, firstName: name } = useActiveProfile();
  const icon = ICONS[listName];

  return (
    <PagedList
      list={list}
      numColumns={2}
      inset={16 - GUTTER}
      rowHeight={220}
      keyExtractor={(entry, index) => entry.member?.id ?? String(index)}
      renderItem={({ item }) => (
        <EntryTile entry={item} icon={icon} onPressTeaser={onPressTeaser} />
      )}
      empty={
        <EmptyState
          icon={`${icon}-outline`}
          title={t('explore.emptyTitle')}
          message={t(`explore.empty.${listName}`, { context, name })}
        >
          <BrowseButton />
        </EmptyState>
      }
    />
  );
}
