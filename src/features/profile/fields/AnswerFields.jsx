import { LIMITS, marriageSchema } from '@rifqa/rules';
import { ChoiceField, SelectField, TextField, useChoiceOptions } from '../../../components';
import { useLocale } from '../../../hooks';
import { CityField } from '../../cities';
import { BirthDateField } from './BirthDateField';

// The wizard and Edit profile share these. `subject` is `{gender, context}` of the person described.

export function BasicsFields({ control, subject: { gender, context } }) {
  const { t } = useLocale();
  const ethnicities = useChoiceOptions('ethnicity', gender);
  const languages = useChoiceOptions('languages');
  return (
    <>
      <TextField
        control={control}
        name="firstName"
        label={t('fields.firstName')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <BirthDateField control={control} context={context} />
      <CityField control={control} context={context} />
      <SelectField
        control={control}
        name="ethnicity"
        label={t('fields.ethnicity')}
        options={ethnicities}
      />
      <SelectField
        control={control}
        name="languages"
        label={t('fields.languages')}
        options={languages}
      />
    </>
  );
}

const ChoiceFields = ({ names, control, subject, isOptional }) =>
  names.map((name, index) => (
    <ChoiceField
      key={name}
      control={control}
      name={name}
      gender={subject.gender}
      isOptional={isOptional}
      isProminent={index === 0 && !isOptional}
    />
  ));

export const FaithFields = props => (
  <ChoiceFields
    names={['faithLevel', 'prayer', props.subject.gender === 'female' ? 'hijab' : 'beard']}
    {...props}
  />
);

export const MarriageFields = props => (
  <ChoiceFields names={Object.keys(marriageSchema.fields)} {...props} />
);

export function AboutFields({ control, subject }) {
  const { t } = useLocale();
  return (
    <>
      <TextField
        multiline
        control={control}
        name="bio"
        label={t('fields.bio')}
        characterLimit={LIMITS.bioLength}
      />
      <TextField control={control} name="profession" label={t('fields.profession')} />
      <TextField
        control={control}
        name="heightCm"
        label={t('fields.heightCm')}
        inputMode="numeric"
      />
      <ChoiceFields
        isOptional
        names={['education', 'sect', 'faithBackground']}
        control={control}
        subject={subject}
      />
    </>
  );
}
