import { CHOICES, getCreatedBy, isSelfRun } from '@rifqa/rules';
import { useController, useWatch } from 'react-hook-form';
import { CheckboxField, Column, FieldError, OptionRow, SubmitButton } from '../../../components';
import { useLocale } from '../../../hooks';
import { useAccount } from '../../session';
import { changeCreatedFor, changeGender } from '../answers';

const ICONS = {
  self: 'person-outline',
  son: 'man-outline',
  daughter: 'woman-outline',
  sibling: 'people-outline',
  male: 'man-outline',
  female: 'woman-outline',
};

export function CreatorStep({ form, control }) {
  const { t, formatChoice } = useLocale();
  const hasOwnProfile = useAccount().profiles.some(isSelfRun);
  const selectedValue = useWatch({ control, name: 'createdFor' });

  return (
    <Column $gap={12} role="radiogroup" aria-label={t('wizard.creator.title')}>
      {CHOICES.createdFor
        .filter(createdFor => createdFor !== 'self' || !hasOwnProfile)
        .map(createdFor => (
          <OptionRow
            key={createdFor}
            icon={ICONS[createdFor]}
            label={formatChoice('createdFor', createdFor)}
            description={t(`wizard.shownAs.${getCreatedBy(createdFor)}`)}
            isSelected={selectedValue === createdFor}
            onPress={() => form.reset(changeCreatedFor(form.getValues(), createdFor))}
          />
        ))}
    </Column>
  );
}

/** The affirmation sits beside Continue, because the four choices fill a small screen. */
export function CreatorActions({ form, control, subject: { context } }) {
  const { t } = useLocale();
  const { field, fieldState } = useController({ control, name: 'createdFor' });
  return (
    <>
      <FieldError error={fieldState.error} />
      {field.value && field.value !== 'self' && (
        <CheckboxField
          control={control}
          name="subjectAgrees"
          label={t('wizard.subjectAgrees', { context })}
        />
      )}
      <SubmitButton form={form} label={t('common.continue')} />
    </>
  );
}

/** One tap answers and advances. */
export function GenderStep({ form, control, onNext }) {
  const { t, formatChoice } = useLocale();
  const selectedGender = useWatch({ control, name: 'gender' });

  function selectGender(gender) {
    form.reset(changeGender(form.getValues(), gender));
    onNext();
  }

  return (
    <Column $gap={12} role="radiogroup" aria-label={t('wizard.gender.title')}>
      {CHOICES.gender.map(gender => (
        <OptionRow
          key={gender}
          icon={ICONS[gender]}
          label={formatChoice('gender', gender)}
          isSelected={selectedGender === gender}
          onPress={() => selectGender(gender)}
        />
      ))}
    </Column>
  );
}
