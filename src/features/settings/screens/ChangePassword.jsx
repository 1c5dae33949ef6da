import { passwordChangeSchema } from '@rifqa/rules';
import {
  PasswordField,
  ScrollScreen,
  showBanner,
  SubmitButton,
  TitleBlock,
} from '../../../components';
import { useLocale, useSchemaForm, useServices } from '../../../hooks';

export function ChangePassword({ navigation }) {
  const { t } = useLocale();
  const { api } = useServices();
  const form = useSchemaForm({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: '', password: '' },
    async onSubmit(passwords) {
      await api.put('/account/password', passwords);
      showBanner({ title: t('settings.passwordChanged') });
      navigation.goBack();
    },
  });

  return (
    <ScrollScreen footer={<SubmitButton form={form} label={t('common.save')} />}>
      <TitleBlock
        title={t('settings.changePassword')}
        subtitle={t('settings.changePasswordMessage')}
      />
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('fields.currentPassword')}
      />
      <PasswordField
        isNew
        control={form.control}
        label={t('fields.newPassword')}
        onSubmitEditing={form.submit}
      />
    </ScrollScreen>
  );
}
