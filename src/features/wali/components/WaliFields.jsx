import { Column, Notice, TextField } from '../../../components';
import { useLocale } from '../../../hooks';
import { InvitationFields } from '../../session';

export function WaliExplanation() {
  const { t } = useLocale();
  return (
    <Column>
      <Notice tone="wali" icon="eye-outline" message={t('wali.sees')} />
      <Notice tone="neutral" icon="eye-off-outline" message={t('wali.doesNotSee')} />
    </Column>
  );
}

export function WaliFields({ control, prefix = '' }) {
  const { t } = useLocale();
  return (
    <>
      <TextField
        control={control}
        name={`${prefix}name`}
        label={t('wali.name')}
        autoCapitalize="words"
      />
      <InvitationFields control={control} prefix={prefix} emailLabel={t('wali.email')} />
    </>
  );
}
