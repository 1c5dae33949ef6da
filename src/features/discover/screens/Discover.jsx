import { useScrollToTop } from '@react-navigation/native';
import { DEFAULT_FILTERS } from '@rifqa/rules';
import { useCallback, useRef, useState } from 'react';
import { Button, EmptyState, Notice, PagedList, Screen } from '../../../components';
import { useAction, useApiList, useLocale, usePlatform } from '../../../hooks';
import { spacing } from '../../../theme';
import { CandidateCard } from '../../members';
import { useAccount, useActiveProfile } from '../../session';
import { getWiderDistanceKm, toDistance } from '../activeFilters';
import { DiscoverHeader } from '../components/DiscoverHeader';
import { FilterEditor } from '../components/FilterEditor';
import { useFilters } from '../useFilters';

const PREFETCH_COUNT = 4;

function EndOfResults({ filters, onWiden }) {
  const { t, formatDistance } = useLocale();
  const { units } = useAccount();
  const widen = useAction(onWiden);
  if (!filters?.maxKm) {
    return (
      <EmptyState
        icon="moon-outline"
        title={t('discover.endTitle')}
        message={t('discover.endMessage')}
      />
    );
  }

  const maxKm = getWiderDistanceKm(filters.maxKm, units);
  const label = maxKm
    ? t('discover.widen', { distance: formatDistance(toDistance(maxKm, units)) })
    : t('discover.searchAnywhere');
  return (
    <EmptyState
      icon="compass-outline"
      title={t('discover.endTitle')}
      message={t('discover.widenMessage')}
    >
      <Button
        variant="soft"
        label={label}
        isLoading={widen.isPending}
        onPress={() => widen.run(maxKm)}
      />
    </EmptyState>
  );
}

export function Discover({ navigation }) {
  const { t } = useLocale();
  const { images } = usePlatform();
  const profile = useActiveProfile();
  const candidates = useApiList(`${profile.path}/discover`);
  const { filtersQuery, saveFilters, widenDistance } = useFilters(profile);
  const filters = filtersQuery.data;
  const [isFiltering, setIsFiltering] = useState(false);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const reset = useAction(() => saveFilters(DEFAULT_FILTERS));
  const openFilters = useAction(async () => {
    if (!filters) await filtersQuery.refetch({ throwOnError: true });
    setIsFiltering(true);
  });

  const renderCard = useCallback(
    ({ item }) => (
      <CandidateCard
        member={item}
        onPress={() => navigation.navigate('ProfileDetail', { memberId: item.id })}
      />
    ),
    [navigation],
  );

  function prefetchNextPhotos({ viewableItems }) {
    const nextIndex = (viewableItems.at(-1)?.index ?? 0) + 1;
    const nextMembers = candidates.items?.slice(nextIndex, nextIndex + PREFETCH_COUNT) ?? [];
    images.prefetchImages(nextMembers.flatMap(member => member.photo?.cardUrl ?? []));
  }

  return (
    <Screen>
      <DiscoverHeader filters={filters} onOpenFilters={openFilters.run} />
      {profile.isPaused && (
        <Notice
          tone="paid"
          icon="pause-circle-outline"
          message={t('errors.profile_paused')}
          style={{ marginHorizontal: spacing.md }}
        />
      )}
      <PagedList
        // New filters give new results, which start at the top.
        key={candidates.items ? 'results' : 'loading'}
        ref={listRef}
        testID="candidate-list"
        list={candidates}
        rowHeight={440}
        renderItem={renderCard}
        onViewableItemsChanged={prefetchNextPhotos}
        end={<EndOfResults filters={filters} onWiden={widenDistance} />}
        empty={
          <EmptyState
            icon="search-outline"
            title={t('discover.emptyTitle')}
            message={t('discover.endMessage')}
          >
            <Button label={t('discover.reset')} isLoading={reset.isPending} onPress={reset.run} />
          </EmptyState>
        }
      />
      {isFiltering && (
        <FilterEditor
          savedFilters={filters}
          onSave={saveFilters}
          onClose={() => setIsFiltering(false)}
        />
      )}
    </Screen>
  );
}
