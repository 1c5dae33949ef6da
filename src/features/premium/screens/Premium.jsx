import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Linking, Platform, ScrollView } from 'react-native';
import styled from 'styled-components/native';
import {
  BackButton,
  Button,
  Column,
  ErrorBar,
  Flex,
  Footer,
  Heading,
  Hero,
  Icon,
  Notice,
  Row,
  showBanner,
  Skeleton,
  Text,
} from '../../../components';
import { useAction, useLocale, usePlatform, useServices } from '../../../hooks';
import { colors, spacing } from '../../../theme';
import { LegalLinks, useAccount } from '../../session';
import { Benefits } from '../components/Benefits';
import { PlanList } from '../components/PlanList';

const SUBSCRIPTIONS_URL = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  default: 'https://play.google.com/store/account/subscriptions',
});

const Content = styled(Column)`
  gap: ${spacing.md}px;
  padding: ${spacing.md}px;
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

  const openSubscriptions = useAction(() => Linking.openURL(SUBSCRIPTIONS_URL));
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
    if (products.length === 0)
      return <Notice icon="storefront-outline" message={t('errors.store_unavailable')} />;
    return <PlanList products={products} selectedId={selectedId} onSelect={setChosenId} />;
  }

  return (
    <Flex style={{ backgroundColor: colors.page }}>
      <Hero>
        <Row $gap={12}>
          <BackButton variant="scrim" size={44} />
          <Flex>
            <Heading variant="heading" color="onColor">
              {t('premium.title')}
            </Heading>
            <Text variant="small" color="onColor">
              {t('premium.tagline')}
            </Text>
          </Flex>
          <Icon name="diamond" size={36} color="lantern" />
        </Row>
      </Hero>
      <ScrollView>
        <Content>
          <Benefits />
          {renderPlans()}
          <Text variant="caption" color="textSecondary" align="center">
            {t('premium.renewalTerms')}
          </Text>
          <Column $gap={0}>
            <Button
              isCompact
              role="link"
              variant="plain"
              label={t('premium.manage')}
              onPress={openSubscriptions.run}
            />
            <LegalLinks />
          </Column>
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
