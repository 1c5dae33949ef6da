import { signInSchema } from '@rifqa/rules';
import { useStore } from 'zustand';
import {
  Button,
  EmailField,
  Notice,
  PasswordField,
  ScreenHeader,
  ScrollScreen,
  SubmitButton,
  TitleBlock,
} from '../../../components';
import { useLocale, useSchemaForm, useServices } from '../../../hooks';

export function SignIn({ navigation }) {
  const { t } = useLocale();
  const { session } = useServices();
  const isExpired = useStore(session.store, state => state.isExpired);
  const form = useSchemaForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: session.signIn,
  });

  return (
    <ScrollScreen
      header={<ScreenHeader onBack={() => navigation.popTo('Welcome')} />}
      footer={<SubmitButton form={form} label={t('auth.signIn')} />}
    >
      <TitleBlock title={t('auth.signInTitle')} subtitle={t('auth.signInSubtitle')} />
      {isExpired && <Notice message={t('errors.unauthorized')} />}
      <EmailField
        isPill
        control={form.control}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField control={form.control} enterKeyHint="go" onSubmitEditing={form.submit} />
      <Button
        isCompact
        variant="plain"
        label={t('auth.forgotPassword')}
        onPress={() => navigation.navigate('PasswordRecovery', { email: form.getValues('email') })}
      />
    </ScrollScreen>
  );
}
