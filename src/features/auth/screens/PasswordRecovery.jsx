import { emailSchema } from '@rifqa/rules';
import { useState } from 'react';
import {
  Button,
  EmailField,
  EmptyState,
  ScrollScreen,
  SubmitButton,
  TitleBlock,
} from '../../../components';
import { useLocale, useSchemaForm, useServices } from '../../../hooks';

export function PasswordRecovery({ navigation, route }) {
  const { t } = useLocale();
  const { api } = useServices();
  const [recipient, setRecipient] = useState(null);
  const form = useSchemaForm({
    schema: emailSchema,
    defaultValues: route.params,
    async onSubmit({ email }) {
      await api.post('/auth/password-reset', { email });
      setRecipient(email);
    },
  });

  if (recipient) {
    return (
      <ScrollScreen footer={<Button label={t('auth.signIn')} onPress={navigation.goBack} />}>
        <EmptyState
          icon="mail-unread-outline"
          title={t('verifyEmail.title')}
          message={t('auth.resetSent', { email: recipient })}
        />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen footer={<SubmitButton form={form} label={t('auth.sendLink')} />}>
      <TitleBlock title={t('auth.forgotPassword')} subtitle={t('auth.resetSubtitle')} />
      <EmailField isPill control={form.control} onSubmitEditing={form.submit} />
    </ScrollScreen>
  );
}
