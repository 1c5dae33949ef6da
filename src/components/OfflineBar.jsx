import styled from 'styled-components/native';
import { useIsOnline } from '../hooks/useIsOnline';
import { useLocale } from '../i18n/useLocale';
import { colors, spacing } from '../theme';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

const StatusRow = styled(Row)`
  justify-content: center;
  padding: 6px ${spacing.md}px;
  background-color: ${colors.text};
`;

export function OfflineBar() {
  const { t } = useLocale();
  if (useIsOnline()) return null;
  return (
    <StatusRow role="status">
      <Icon name="cloud-offline-outline" size={16} color="onColor" />
      <Text variant="small" weight="semibold" color="onColor">
        {t('common.offline')}
      </Text>
    </StatusRow>
  );
}
