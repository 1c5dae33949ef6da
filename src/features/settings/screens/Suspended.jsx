import { Button, Center, EmptyState, ScrollScreen, Tag } from '../../../components';
import { useLocale } from '../../../hooks';
import { useAccount } from '../../session';
import { AccountActionRows } from '../components/AccountActionRows';
import { useContactSupport } from '../useContactSupport';

export function Suspended() {
  const { t, formatChoice } = useLocale();
  const { suspensionReason } = useAccount();
  const contactSupport = useContactSupport();
  return (
    <ScrollScreen header={false}>
      <EmptyState
        icon="hand-left-outline"
        title={t('suspension.title')}
        message={t('suspension.message')}
      >
        <Center>
          <Tag
            isLarge
            tone="paid"
            label={t('suspension.reason', {
              reason: formatChoice('reportReason', suspensionReason),
            })}
          />
        </Center>
        <Button
          isCompact
          role="link"
          variant="plain"
          label={t('settings.help')}
          onPress={contactSupport}
        />
      </EmptyState>
      <AccountActionRows />
    </ScrollScreen>
  );
}
