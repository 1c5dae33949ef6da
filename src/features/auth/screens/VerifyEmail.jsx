import { SECOND_MS, verificationCodeSchema } from '@rifqa/rules';
import { useState } from 'react';
import {
  Button,
  Center,
  ErrorBar,
  Heading,
  IconTile,
  ScreenHeader,
  ScrollScreen,
  showBanner,
  Spinner,
  Text,
} from '../../../components';
import { useAction, useLocale, useSchemaForm, useServices } from '../../../hooks';
import { isTransient } from '../../../services/refusals';
import { useAccount } from '../../session';
import { ChangeEmailSheet } from '../components/ChangeEmailSheet';
import { CodeField } from '../components/CodeField';
import { useVerificationStatus } from '../useVerificationStatus';

export function VerifyEmail() {
  const { t, formatDuration } = useLocale();
  const { api, session } = useServices();
  const { email } = useAccount();
  const waitSeconds = useVerificationStatus();
  const [isChangingEmail, setIsChangingEmail] = useState(false);

  const form = useSchemaForm({
    schema: verificationCodeSchema,
    defaultValues: { code: '' },
    async onSubmit(values) {
      await api.post('/auth/verify-email', values).catch(error => {
        // A full field accepts no more digits, so a refused code is cleared.
        if (!isTransient(error)) form.setValue('code', '');
        throw error;
      });
      await session.refreshAccount();
    },
  });
  const resend = useAction(async () => {
    await api.post('/auth/verify-email/resend');
    await session.refreshAccount();
    form.reset({ code: '' });
    showBanner({ title: t('verifyEmail.resent') });
  });

  const footer = (
    <>
      <Button
        variant="soft"
        label={t('verifyEmail.resend')}
        isDisabled={waitSeconds > 0}
        isLoading={resend.isPending}
        onPress={resend.run}
      />
      <Button
        isCompact
        variant="plain"
        label={t('verifyEmail.change')}
        onPress={() => setIsChangingEmail(true)}
      />
    </>
  );

  return (
    <ScrollScreen header={<ScreenHeader onBack={session.signOut} />} footer={footer}>
      <Center>
        {waitSeconds > 0 ? (
          <Text role="timer" variant="logo">
            {formatDuration(waitSeconds * SECOND_MS)}
          </Text>
        ) : (
          <IconTile name="mail-unread-outline" size={72} />
        )}
        <Heading variant="heading" align="center">
          {t('verifyEmail.title')}
        </Heading>
        <Text color="textSecondary" align="center">
          {t('verifyEmail.message', { email })}
        </Text>
      </Center>
      <CodeField form={form} />
      {form.isSubmitting && <Spinner />}
      {form.submitError && <ErrorBar error={form.submitError} onRetry={form.submit} />}
      {isChangingEmail && (
        <ChangeEmailSheet email={email} onClose={() => setIsChangingEmail(false)} />
      )}
    </ScrollScreen>
  );
}
