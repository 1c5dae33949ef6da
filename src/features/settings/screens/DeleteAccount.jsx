import { passwordSchema } from '@rifqa/rules';
import {
  Column,
  Notice,
  PasswordField,
  ScrollScreen,
  SubmitButton,
  TitleBlock,
} from '../../../components';
import { useLocale, useSchemaForm, useServices } from '../../../hooks';
import { useAccount } from '../../session';

export function DeleteAccount() {
  const { t } = useLocale();
  const { session } = useServices();
  const { role } = useAccount();
  const form = useSchemaForm({
    schema: passwordSchema,
    defaultValues: { password: '' },
    onSubmit: ({ password }) => session.deleteAccount(password),
  });

  return (
    <ScrollScreen
      footer={<SubmitButton form={form} variant="danger" label={t('settings.deleteAccount')} />}
    >
      <TitleBlock title={t('settings.deleteAccount')} subtitle={t('settings.deleteMessage')} />
      {role === 'member' && (
        <Column>
          <Notice tone="neutral" icon="chatbubbles-outline" message={t('profile.deleteMessage')} />
          <Notice tone="paid" icon="card-outline" message={t('settings.deleteSubscription')} />
        </Column>
      )}
      <PasswordField control={form.control} />
    </ScrollScreen>
  );
}
