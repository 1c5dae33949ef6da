import { Button, SubmitButton } from '../../../components';
import { useLocale } from '../../../hooks';
import { WaliExplanation, WaliFields } from '../../wali';
import { createEmptyAnswers } from '../answers';

export const WaliStep = ({ control }) => (
  <>
    <WaliExplanation />
    <WaliFields control={control} prefix="wali." />
  </>
);

export function WaliActions({ form, onNext }) {
  const { t, language } = useLocale();

  function skipStep() {
    form.setValue('wali', createEmptyAnswers(language).wali);
    onNext();
  }

  return (
    <>
      <SubmitButton form={form} label={t('common.continue')} />
      <Button isCompact variant="plain" label={t('common.notNow')} onPress={skipStep} />
    </>
  );
}
