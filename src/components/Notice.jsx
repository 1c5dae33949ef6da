import styled from 'styled-components/native';
import { useIsOnline } from '../hooks/useIsOnline';
import { useLocale } from '../i18n/useLocale';
import { isTransient } from '../services/refusals';
import { colors, radii, spacing } from '../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Flex, Row } from './layout';
import { Text } from './Text';
import { TONES } from './tones';
import { useAnnouncement } from './useAnnouncement';

const Frame = styled(Row)`
  gap: 12px;
  padding: 12px ${spacing.md}px;
  border-radius: ${radii.button}px;
  background-color: ${({ $fill }) => colors[$fill]};
`;

export function Notice({
  icon = 'information-circle-outline',
  tone = 'rose',
  message,
  children,
  ...props
}) {
  const { fill, color } = TONES[tone];
  return (
    <Frame $fill={fill} {...props}>
      <Icon name={icon} size={20} color={color} />
      <Flex>
        <Text variant="small" weight="semibold" color={color}>
          {message}
        </Text>
      </Flex>
      {children}
    </Frame>
  );
}

export function ErrorBar({ error, onRetry }) {
  const { t, formatError } = useLocale();
  const message = formatError(error);
  useAnnouncement(message);
  return (
    <Notice role="alert" icon="alert-circle-outline" message={message}>
      {isTransient(error) && (
        <Button isCompact variant="white" label={t('common.retry')} onPress={onRetry} />
      )}
    </Notice>
  );
}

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
