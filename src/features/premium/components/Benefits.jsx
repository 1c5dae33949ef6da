import styled from 'styled-components/native';
import { Card, Flex, IconTile, Row, Text } from '../../../components';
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

const Cell = styled(Row)`
  width: 50%;
  padding: ${spacing.sm}px 6px;
`;

export function Benefits() {
  const { t } = useLocale();
  return (
    <Grid>
      {Object.entries(BENEFIT_ICONS).map(([name, icon]) => (
        <Cell key={name}>
          <IconTile name={icon} size={38} />
          <Flex>
            <Text variant="caption" weight="semibold">
              {t(`premium.benefits.${name}`)}
            </Text>
          </Flex>
        </Cell>
      ))}
    </Grid>
  );
}
