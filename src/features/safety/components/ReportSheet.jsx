import { LIMITS, reportSchema } from '@rifqa/rules';
import {
  CheckboxField,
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
export function ReportSheet({ member, path, chatId, canBlock, onClose }) {
  const { t } = useLocale();
  const { api } = useServices();
  const reasons = useChoiceOptions('reportReason', member.gender);
  const form = useSchemaForm({
    schema: reportSchema,
    defaultValues: { details: '', alsoBlock: false },
    async onSubmit(report) {
      await api.post(path, { ...report, chatId });
      onClose();
      showBanner({ icon: 'shield-checkmark-outline', title: t('report.sent') });
    },
  });
  const { control } = form;

  return (
    <Sheet
      title={t('report.title')}
      footer={<SubmitButton form={form} label={t('report.send')} />}
      onClose={onClose}
    >
      <Text color="textSecondary">{chatId ? t('report.chatMessage') : t('report.message')}</Text>
      <OptionField control={control} name="reason" label={t('report.title')} options={reasons} />
      <TextField
        multiline
        control={control}
        name="details"
        label={t('report.details')}
        characterLimit={LIMITS.reportLength}
      />
      {canBlock && (
        <CheckboxField
          control={control}
          name="alsoBlock"
          label={t('report.alsoBlock', { name: member.firstName })}
        />
      )}
    </Sheet>
  );
}
