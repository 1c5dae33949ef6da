import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

/**
 * A form validated by one of the shared schemas. A refusal that names one of its fields shows
 * beside that field; any other becomes `submitError`.
 */
export function useSchemaForm({ schema, defaultValues, onSubmit }) {
  const form = useForm({ resolver: yupResolver(schema), defaultValues });
  const [submitError, setSubmitError] = useState(null);

  const submit = form.handleSubmit(async values => {
    setSubmitError(null);
    try {
      await onSubmit(values);
    } catch (error) {
      const fieldName = error.details?.field;
      if (fieldName in schema.fields) form.setError(fieldName, { message: error.code });
      else setSubmitError(error);
    }
  });

  return {
    ...form,
    submit: () => submit(),
    submitError,
    isSubmitting: form.formState.isSubmitting,
  };
}
