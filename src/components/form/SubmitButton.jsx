import { useFormState } from 'react-hook-form';
import { useLocale } from '../../i18n/useLocale';
import { Button } from '../Button';
import { ErrorBar } from '../ErrorBar';
import { Notice } from '../Notice';

function InvalidFieldsNotice({ control }) {
  const { t } = useLocale();
  const { errors } = useFormState({ control });
  return (
    Object.keys(errors).length > 0 && (
      <Notice icon="alert-circle-outline" message={t('common.checkAnswers')} />
    )
  );
}

/**
 * Submits a form from `useSchemaForm`, below any error that belongs to none of its fields. With
 * `isLongForm` it also points to invalid fields, which can be out of view.
 */
export const SubmitButton = ({ form, isLongForm, ...props }) => (
  <>
    {isLongForm && <InvalidFieldsNotice control={form.control} />}
    {form.submitError && <ErrorBar error={form.submitError} onRetry={form.submit} />}
    <Button isLoading={form.isSubmitting} onPress={form.submit} {...props} />
  </>
);
