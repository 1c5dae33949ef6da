import { LIMITS, reportSchema } from '@rifqa/rules';
import { useState } from 'react';
import {
  CheckboxField,
  DiscardSheet,
  OptionField,
  Sheet,
  showBanner,
  SubmitButton,
  Text,
  TextField,
  useChoiceOptions,
} from '../../../components';
import { useLocale, useSchemaForm, useServices } from '../../../hooks';

/** Posts a report of `member` to `path`. A `chatId` attaches that chat's last messages. */
export function ReportSheet({ member, path, chatId, canBlock, onBlock, onClose }) {
  const { t } = useLocale();
  const { api } = useServices();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const reasons = useChoiceOptions('reportReason', member.gender);
  const form = useSchemaForm({
    schema: reportSchema,
    defaultValues: { details: '', alsoBlock: false },
    async onSubmit(report) {
      await api.post(path, { ...report, chatId });
      onClose();
      if (report.alsoBlock) onBlock();
      showBanner({ icon: 'shield-checkmark-outline', title: t('report.sent') });
    },
  });
  const { control } = form;
  const requestClose = () => (form.getValues('details').trim() ? setIsDiscarding(true) : onClose());

  const footer = (
    <>
      {canBlock && (
        <CheckboxField
          control={control}
          name="alsoBlock"
          label={t('report.alsoBlock', { name: member.firstName })}
        />
      )}
      <SubmitButton form={form} label={t('report.send')} />
    </>
  );

  return (
    <>
      <Sheet title={t('report.title')} footer={footer} onClose={requestClose}>
        <Text color="textSecondary">{chatId ? t('report.chatMessage') : t('report.message')}</Text>
        <OptionField control={control} name="reason" label={t('report.title')} options={reasons} />
        <TextField
          multiline
          control={control}
          name="details"
          label={t('report.details')}
          characterLimit={LIMITS.reportLength}
        />
      </Sheet>
      {isDiscarding && <DiscardSheet onConfirm={onClose} onClose={() => setIsDiscarding(false)} />}
    </>
  );
}
