import { getSubjectContext, normalizeEmail, normalizeLine } from '@rifqa/rules';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useLocale, useSchemaForm, useServices } from '../../hooks';
import { useAccount } from '../session';
import { listStepNames, resumeDraft } from './answers';
import { publishProfile } from './publishProfile';
import { STEPS } from './steps';

/** The wizard's form and position, both saved in the draft after every change. */
export function useWizard() {
  const { language } = useLocale();
  const services = useServices();
  const { wizardDraft, preferences, session } = services;
  const account = useAccount();
  const [initialDraft] = useState(() =>
    resumeDraft(wizardDraft.getState(), { profiles: account.profiles, language }),
  );
  const [stepName, setStepName] = useState(initialDraft.stepName);

  const form = useSchemaForm({
    schema: STEPS[stepName].schema,
    defaultValues: initialDraft.answers,
    onSubmit: () => (stepName === 'preview' ? finishWizard() : continueWizard()),
  });
  const { control, getValues, reset, subscribe } = form;
  const { isSubmitSuccessful } = form.formState;

  useEffect(() => {
    const saveDraft = () => wizardDraft.setState({ stepName, answers: getValues() });
    saveDraft();
    return subscribe({ formState: { values: true }, callback: saveDraft });
  }, [stepName, getValues, subscribe, wizardDraft]);

  // A submitted form validates on each keystroke, which the next step must not inherit.
  useEffect(() => {
    if (isSubmitSuccessful) reset(undefined, { keepValues: true });
  }, [isSubmitSuccessful, reset]);

  function moveSteps(stepCount) {
    const stepNames = [...listStepNames(getValues()), 'preview'];
    reset(getValues());
    setStepName(stepNames[stepNames.indexOf(stepName) + stepCount]);
  }

  function continueWizard() {
    const { createdFor, wali } = getValues();
    if (
      stepName === 'wali' &&
      createdFor === 'self' &&
      normalizeEmail(wali.email) === account.email
    ) {
      form.setError('wali.email', { message: 'own_address' });
    } else {
      moveSteps(1);
    }
  }

  async function finishWizard() {
    const activeProfileId = await publishProfile(services, getValues());
    preferences.setState({ activeProfileId });
    await session.refreshAccount();
    wizardDraft.setState({}, true);
  }

  const [createdFor, gender, firstName] = useWatch({
    control,
    name: ['createdFor', 'gender', 'firstName'],
  });
  const stepNames = listStepNames({ createdFor, gender });
  return {
    form,
    stepName,
    moveSteps,
    stepCount: stepNames.length,
    stepNumber: stepNames.indexOf(stepName) + 1,
    subject: {
      gender,
      name: normalizeLine(firstName),
      context: getSubjectContext({ createdFor, gender }) ?? undefined,
    },
  };
}
