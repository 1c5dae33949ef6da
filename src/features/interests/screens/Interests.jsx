import { EmptyState, PagedList, Screen, SegmentedControl, TabHeader } from '../../../components';
import { useApiList, useLocale } from '../../../hooks';
import { ProfileSwitchButton } from '../../family';
import { BrowseButton } from '../../members';
import { useActiveProfile } from '../../session';
import { InterestCard } from '../components/InterestCard';
import { useAllowanceText } from '../useAllowanceText';

export function Interests({ navigation, route }) {
  const { t } = useLocale();
  const profile = useActiveProfile();
  const allowanceText = useAllowanceText();
  const direction = route.params?.direction ?? 'received';
  const interests = useApiList(`${profile.path}/interests/${direction}`);

  const segments = [
    { value: 'received', label: t('interests.received'), count: profile.pendingInterestCount },
    { value: 'sent', label: t('interests.sent') },
  ];
  const emptyState = (
    <EmptyState
      icon="mail-outline"
      title={t(`interests.empty.${direction}.title`)}
      message={t(`interests.empty.${direction}.message`)}
    >
      <BrowseButton />
    </EmptyState>
  );

  return (
    <Screen background="page">
      <TabHeader title={t('tabs.Interests')} subtitle={allowanceText ?? ' '}>
        <ProfileSwitchButton />
      </TabHeader>
      <SegmentedControl
        options={segments}
        value={direction}
        onChange={value => navigation.setParams({ direction: value })}
      />
      <PagedList
        key={direction}
        list={interests}
        rowHeight={220}
        // The key stops a recycled card from keeping an open sheet for a different member.
        renderItem={({ item }) => (
          <InterestCard key={item.id} interest={item} direction={direction} />
        )}
        empty={emptyState}
      />
    </Screen>
  );
}
