import { EXPLORE_LISTS } from '@rifqa/rules';
import { useState } from 'react';
import styled from 'styled-components/native';
import {
  Button,
  Card,
  Center,
  Heading,
  IconButton,
  Screen,
  SegmentedControl,
  TabHeader,
  Text,
} from '../../../components';
import { useLocale } from '../../../hooks';
import { spacing } from '../../../theme';
import { ProfileSwitchButton } from '../../family';
import { useAccount, useActiveProfile } from '../../session';
import { EntryGrid } from '../components/EntryGrid';
import { useExploreList } from '../useExploreList';

const UpgradeCard = styled(Card)`
  margin: -${spacing.lg}px ${spacing.md}px 12px;
`;

export function Explore({ navigation }) {
  const { t } = useLocale();
  const { isPremium } = useAccount();
  const { path, context, firstName: name } = useActiveProfile();
  const [listName, setListName] = useState(EXPLORE_LISTS[0]);
  const { counts, list } = useExploreList(`${path}/explore`, listName);

  const segments = EXPLORE_LISTS.map(value => ({
    value,
    label: t(`explore.lists.${value}`, { context }),
    count: counts?.[value].totalCount,
  }));
  const count = counts?.[listName].totalCount;
  // Received interests are free to read, on their own tab.
  const isInterestList = listName === 'interests';
  const unlockList = () =>
    isInterestList
      ? navigation.navigate('Interests', { direction: 'received' })
      : navigation.navigate('Premium');

  return (
    <Screen>
      <TabHeader title={t('tabs.Explore')} subtitle={t('explore.subtitle', { context, name })}>
        <IconButton
          icon="heart-outline"
          label={t('explore.likedProfiles')}
          onPress={() => navigation.navigate('LikedProfiles')}
        />
        <ProfileSwitchButton />
      </TabHeader>
      <SegmentedControl options={segments} value={listName} onChange={setListName} />
      <EntryGrid key={listName} listName={listName} list={list} onPressTeaser={unlockList} />
      {!isPremium && count > 0 && (
        <UpgradeCard>
          <Center $gap={2}>
            <Heading variant="subheading" align="center">
              {t(`explore.counts.${listName}`, { count })}
            </Heading>
            <Text variant="small" color="textSecondary" align="center">
              {isInterestList ? t('explore.interestsAreFree') : t('explore.offer')}
            </Text>
          </Center>
          <Button isCompact variant="gradient" label={t('explore.seeWho')} onPress={unlockList} />
        </UpgradeCard>
      )}
    </Screen>
  );
}
