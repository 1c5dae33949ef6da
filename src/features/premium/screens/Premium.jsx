import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import {
  Button,
  Column,
  ErrorBar,
  Flex,
  Footer,
  Notice,
  showBanner,
  Skeleton,
} from '../../../components';
import { useLocale, usePlatform, useServices } from '../../../hooks';
import { colors, spacing } from '../../../theme';
import { useAccount } from '../../session';
import { Benefits } from '../components/Benefits';
import { PaywallHero } from '../components/PaywallHero';
import { PaywallTerms } from '../components/PaywallTerms';
import { PlanList } from '../components/PlanList';

const Content = styled(Column)`
  gap: 12px;
  padding: 12px ${spacing.md}px 0;
`;

export function Premium({ navigation }) {
  const { t, formatDate } = useLocale();
  const { billing } = usePlatform();
  const { purchases } = useServices();
  const { isPremium, premiumUntil } = useAccount();
  const catalog = useQuery({
    queryKey: ['products'],
    queryFn: () => billing.getProducts(),
    gcTime: 0,
  });
  const products = catalog.data ?? [];
  const [chosenId, setChosenId] = useState(null);
  const selectedId = chosenId ?? products[0]?.id;

  const checkout = useMutation({
    mutationFn: kind =>
      kind === 'buy' ? purchases.buyPlan(selectedId) : purchases.restorePurchases(),
    onSuccess() {
      showBanner({ icon: 'diamond-outline', title: t('premium.welcome') });
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const getCheckoutProps = kind => ({
    isLoading: checkout.isPending && checkout.variables === kind,
    isDisabled: checkout.isPending && checkout.variables !== kind,
    onPress: () => checkout.mutate(kind),
  });

  function renderPlans() {
    if (isPremium) {
      return (
        <Notice
          tone="verified"
          icon="checkmark-circle"
          message={t('premium.activeUntil', { date: formatDate(premiumUntil) })}
        />
      );
    }
    if (catalog.isPending) return <Skeleton height={52} />;
    if (products.length === 0) {
      return (
        <Notice icon="storefront-outline" message={t('errors.store_unavailable')}>
          <Button isCompact variant="white" label={t('common.retry')} onPress={catalog.refetch} />
        </Notice>
      );
    }
    return <PlanList products={products} selectedId={selectedId} onSelect={setChosenId} />;
  }

  return (
    <Flex style={{ backgroundColor: colors.page }}>
      <PaywallHero />
      <ScrollView>
        <Content>
          <Benefits />
          {renderPlans()}
          <PaywallTerms />
        </Content>
      </ScrollView>
      <Footer>
        {checkout.error && (
          <ErrorBar error={checkout.error} onRetry={() => checkout.mutate(checkout.variables)} />
        )}
        {!isPremium && selectedId && (
          <Button variant="gradient" label={t('premium.subscribe')} {...getCheckoutProps('buy')} />
        )}
        <Button
          isCompact
          variant="plain"
          label={t('premium.restore')}
          {...getCheckoutProps('restore')}
        />
      </Footer>
    </Flex>
  );
}
