import { signUpFormSchema } from '@rifqa/rules';
import {
  CheckboxField,
  EmailField,
  PasswordField,
  ScrollScreen,
  SubmitButton,
  TitleBlock,
} from '../../../components';
import { useLocale, useSchemaForm, useServices } from '../../../hooks';
import { LegalLinks } from '../../session';

export function SignUp() {
  const { t, language } = useLocale();
  const { session } = useServices();
  const form = useSchemaForm({
    schema: signUpFormSchema,
    defaultValues: { email: '', password: '', passwordConfirmation: '', consent: false },
    onSubmit: ({ email, password, consent }) =>
      session.signUp({ email, password, consent, language }),
  });
  const { control } = form;

  return (
    <ScrollScreen footer={<SubmitButton isLongForm form={form} label={t('auth.createAccount')} />}>
      <TitleBlock title={t('auth.signUpTitle')} subtitle={t('auth.signUpSubtitle')} />
      <EmailField
        isPill
        control={control}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        isNew
        control={control}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('passwordConfirmation')}
      />
      <PasswordField
        isNew
        control={control}
        name="passwordConfirmation"
        label={t('fields.passwordConfirmation')}
      />
      <CheckboxField control={control} name="consent" label={t('auth.consent')} />
      <LegalLinks />
    </ScrollScreen>
  );
}
