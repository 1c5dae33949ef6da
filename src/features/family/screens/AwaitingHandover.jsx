import { Button, EmptyState, ScrollScreen } from '../../../components';
import { useLocale } from '../../../hooks';
import { useAccount } from '../../session';

/** For someone who accepted a profile and has none until its creator confirms. */
export function AwaitingHandover({ navigation }) {
  const { t } = useLocale();
  const [{ firstName: name }] = useAccount().awaitedHandovers;
  return (
    <ScrollScreen
      header={false}
      footer={
        <Button
          variant="soft"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <EmptyState
        icon="hourglass-outline"
        title={t('common.greeting', { name })}
        message={t('family.awaitingHandover')}
      />
    </ScrollScreen>
  );
}
