import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';
import { Flex, Icon, LatticeGradient, Row, Text, Touchable } from '../../../components';
import { useLocale } from '../../../hooks';
import { radii, spacing } from '../../../theme';
import { useAccount } from '../../session';

const Content = styled(Row)`
  gap: 12px;
  padding: ${spacing.md}px;
`;

export function PremiumBanner() {
  const { t, formatDate } = useLocale();
  const navigation = useNavigation();
  const { isPremium, premiumUntil } = useAccount();
  return (
    <Touchable onPress={() => navigation.navigate('Premium')}>
      <LatticeGradient name="banner" style={{ borderRadius: radii.card, overflow: 'hidden' }}>
        <Content>
          <Icon name={isPremium ? 'diamond' : 'diamond-outline'} size={32} color="onColor" />
          <Flex>
            <Text variant="label" color="onColor">
              {t('premium.title')}
            </Text>
            <Text variant="small" color="onColor">
              {isPremium
                ? t('premium.activeUntil', { date: formatDate(premiumUntil) })
                : t('premium.tagline')}
            </Text>
          </Flex>
          <Icon name="chevron-forward" color="onColor" />
        </Content>
      </LatticeGradient>
    </Touchable>
  );
}
