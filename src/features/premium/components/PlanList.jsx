import { PREMIUM_PLANS } from '@rifqa/rules';
import styled from 'styled-components/native';
import { Column, Flex, Icon, Text, TouchableRow } from '../../../components';
import { useLocale } from '../../../hooks';
import { colors, radii, spacing } from '../../../theme';

const PlanCard = styled(TouchableRow)`
  padding: 12px ${spacing.md}px;
  border-radius: ${radii.card}px;
  border-width: 2px;
  border-color: ${({ $isSelected }) => ($isSelected ? colors.rose : colors.border)};
  background-color: ${({ $isSelected }) => ($isSelected ? colors.tint : colors.surface)};
`;

export function PlanList({ products, selectedId, onSelect }) {
  const { t } = useLocale();
  return (
    <Column role="radiogroup" aria-label={t('premium.title')}>
      {products.map(({ id, displayPrice }) => {
        const isSelected = id === selectedId;
        const { months } = PREMIUM_PLANS.find(plan => plan.id === id);
        return (
          <PlanCard
            key={id}
            role="radio"
            aria-checked={isSelected}
            $isSelected={isSelected}
            onPress={() => onSelect(id)}
          >
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              color={isSelected ? 'rose' : 'inactive'}
            />
            <Flex>
              <Text weight="semibold">{t('premium.period', { count: months })}</Text>
            </Flex>
            <Text variant="subheading">{displayPrice}</Text>
          </PlanCard>
        );
      })}
    </Column>
  );
}
