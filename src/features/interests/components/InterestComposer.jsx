import { interestSchema, LIMITS } from '@rifqa/rules';
import { useState } from 'react';
import {
  Chip,
  Column,
  Notice,
  Sheet,
  showBanner,
  SubmitButton,
  Text,
  TextField,
  Wrap,
} from '../../../components';
import { useLocale, useSchemaForm } from '../../../hooks';
import { UpgradeSheet } from '../../premium';
import { useActiveProfile } from '../../session';
import { listOpeners } from '../openers';
import { useAllowanceText } from '../useAllowanceText';
import { useInterestRequests } from '../useInterestRequests';

/** `onClose` receives the text that was typed and not sent. */
export function InterestComposer({ member, initialMessage, onClose }) {
  const { t, formatDateTime } = useLocale();
  const profile = useActiveProfile();
  const allowanceText = useAllowanceText();
  const { sendInterest } = useInterestRequests(member);
  const [nextAllowedAt, setNextAllowedAt] = useState(null);

  const form = useSchemaForm({
    schema: interestSchema,
    defaultValues: { toProfileId: member.id, message: initialMessage },
    async onSubmit({ message }) {
      try {
        const { chatId } = await sendInterest(message);
        if (!chatId) {
          showBanner({
            icon: 'mail-outline',
            title: t('interests.sentTo', { name: member.firstName }),
          });
        }
        onClose('');
      } catch (error) {
        if (!error.details?.canUpgrade) throw error;
        setNextAllowedAt(error.details.retryAt);
      }
    },
  });

  function addOpener(opener) {
    const sentence = t(`interests.openers.${opener}.text`, {
      context: profile.context,
      name: profile.firstName,
      profession: member.profession,
      city: member.city.name,
    });
    const start = form.getValues('message').trim() || t('interests.greeting');
    if (!start.includes(sentence)) {
      form.setValue('message', `${start} ${sentence}`, { shouldValidate: true });
    }
  }

  return (
    <>
      <Sheet
        title={t('interests.composeTitle', { name: member.firstName })}
        footer={
          <SubmitButton
            form={form}
            variant="gradient"
            icon="mail-outline"
            label={t('interests.send')}
          />
        }
        onClose={() => onClose(form.getValues('message'))}
      >
        <Notice icon="mail-outline" message={allowanceText ?? t('common.loading')} />
        <TextField
          multiline
          control={form.control}
          name="message"
          label={t('interests.message')}
          characterLimit={LIMITS.interestLength}
        />
        <Column>
          <Text variant="small" color="textSecondary">
            {t('interests.openersTitle')}
          </Text>
          <Wrap>
            {listOpeners(profile, member).map(opener => (
              <Chip
                key={opener}
                label={t(`interests.openers.${opener}.label`)}
                onPress={() => addOpener(opener)}
              />
            ))}
          </Wrap>
        </Column>
      </Sheet>
      {nextAllowedAt && (
        <UpgradeSheet
          title={t('interests.limitTitle')}
          message={t('interests.limitMessage', { time: formatDateTime(nextAllowedAt) })}
          onClose={() => setNextAllowedAt(null)}
        />
      )}
    </>
  );
}
