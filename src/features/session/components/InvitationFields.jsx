import { EmailField, SelectField } from '../../../components';
import { useLocale } from '../../../hooks';
import { useLanguageOptions } from './LanguageSheet';

/** The address and language of an emailed invitation. `prefix` nests them within the form. */
export function InvitationFields({ control, emailLabel, prefix = '' }) {
  const { t } = useLocale();
  const options = useLanguageOptions();
  return (
    <>
      <EmailField control={control} name={`${prefix}email`} label={emailLabel} autoComplete="off" />
      <SelectField
        control={control}
        name={`${prefix}language`}
        label={t('fields.emailLanguage')}
        options={options}
      />
    </>
  );
}
