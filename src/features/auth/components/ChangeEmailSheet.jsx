import { emailSchema } from '@rifqa/rules';
import { EmailField, Sheet, SubmitButton } from '../../../components';
import { useLocale, useSchemaForm, useServices } from '../../../hooks';

export function ChangeEmailSheet({ email, onClose }) {
  const { t } = useLocale();
  const { api, session } = useServices();
  const form = useSchemaForm({
    schema: emailSchema,
    defaultValues: { email },
    async onSubmit(values) {
      await api.put('/auth/email', values);
      await session.refreshAccount();
      onClose();
    },
  });

  return (
    <Sheet
      title={t('verifyEmail.change')}
      footer={<SubmitButton form={form} label={t('common.send')} />}
      onClose={onClose}
    >
      <EmailField isPill control={form.control} onSubmitEditing={form.submit} />
    </Sheet>
  );
}
