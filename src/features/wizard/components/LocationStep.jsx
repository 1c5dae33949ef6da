import { Button, EmptyState, showBanner } from '../../../components';
import { useAction, useLocale, usePlatform } from '../../../hooks';
import { readDevicePosition } from '../../profile';

export function LocationStep() {
  const { t } = useLocale();
  return (
    <EmptyState
      icon="location-outline"
      title={t('wizard.location.promise')}
      message={t('wizard.location.detail')}
    />
  );
}

export function LocationActions({ form, subject: { context }, onNext }) {
  const { t } = useLocale();
  const platform = usePlatform();
  const city = form.getValues('city').name;

  function submitPosition(position) {
    form.setValue('position', position);
    onNext();
  }

  const locate = useAction(async () => {
    const position = await readDevicePosition(platform).catch(() => null);
    if (!position) {
      showBanner({ icon: 'location-outline', title: t('wizard.location.fallback', { city }) });
    }
    submitPosition(position);
  });

  return (
    <>
      <Button
        label={t('wizard.location.allow', { context })}
        isLoading={locate.isPending}
        onPress={locate.run}
      />
      <Button
        isCompact
        variant="plain"
        isDisabled={locate.isPending}
        label={t('wizard.location.useCity', { context, city })}
        onPress={() => submitPosition(null)}
      />
    </>
  );
}
