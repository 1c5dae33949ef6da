import { departureSchema } from '@rifqa/rules';
import {
  OptionField,
  Sheet,
  showBanner,
  SubmitButton,
  Text,
  useChoiceOptions,
} from '../../../components';
import { useLocale, useSchemaForm, useServices } from '../../../hooks';

export function DeleteProfileSheet({ profile, onClose }) {
  const { t } = useLocale();
  const { api, session } = useServices();
  const reasons = useChoiceOptions('departureReason', profile.gender);
  const title = t('profile.deleteTitle', { name: profile.firstName });
  const form = useSchemaForm({
    schema: departureSchema,
    defaultValues: {},
    async onSubmit({ reason }) {
      await api.delete(profile.path, { data: { reason } });
      showBanner({
        title: reason.startsWith('found') ? t('profile.congratulations') : t('profile.deleted'),
      });
      await session.refreshAccount();
    },
  });

  return (
    <Sheet
      title={title}
      footer={<SubmitButton form={form} variant="danger" label={t('profile.delete')} />}
      onClose={onClose}
    >
      <Text color="textSecondary">{t('profile.deleteMessage')}</Text>
      <OptionField control={form.control} name="reason" label={title} options={reasons} />
    </Sheet>
  );
}
