import styled from 'styled-components/native';
import { Card, Center, IconTile, Text } from '../../../components';
import { useLocale } from '../../../hooks';
import { spacing } from '../../../theme';

const BENEFIT_ICONS = {
  explore: 'eye-outline',
  filters: 'options-outline',
  interests: 'mail-outline',
  family: 'people-outline',
};

const Grid = styled(Card)`
  flex-direction: row;
  flex-wrap: wrap;
  gap: 0;
  padding: ${spacing.sm}px;
`;

const Cell = styled(Center)`
  width: 50%;
  justify-content: flex-start;
  padding: ${spacing.sm}px;
`;

export function Benefits() {
  const { t } = useLocale();
  return (
    <Grid>
      {Object.entries(BENEFIT_ICONS).map(([name, icon]) => (
        <Cell key={name}>
          <IconTile name={icon} size={42} />
          <Text variant="small" weight="semibold" align="center">
            {t(`premium.benefits.${name}`)}
          </Text>
        </Cell>
      ))}
    </Grid>
  );
}
