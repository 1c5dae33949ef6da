import { Button } from '../Button';
import { ErrorBar } from '../Notice';

/** Submits a form from `useSchemaForm`, below any error that belongs to none of its fields. */
export const SubmitButton = ({ form, ...props }) => (
  <>
    {form.submitError && <ErrorBar error={form.submitError} onRetry={form.submit} />}
    <Button isLoading={form.isSubmitting} onPress={form.submit} {...props} />
  </>
);
