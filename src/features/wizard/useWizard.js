import { getSubjectContext, normalizeEmail, normalizeLine } from '@rifqa/rules';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useStore } from 'zustand';
import { useLocale, useSchemaForm, useServices } from '../../hooks';
import { useAccount } from '../session';
import { createEmptyAnswers, listStepNames } from './answers';
import { publishProfile } from './publishProfile';
import { STEPS } from './steps';

/** The wizard's form and position, both saved in the draft after every change. */
export function useWizard() {
  const { language } = useLocale();
  const services = useServices();
  const { wizardDraft, preferences, session } = services;
  const account = useAccount();
  const stepName = useStore(wizardDraft, draft => draft.stepName ?? 'creator');

  const form = useSchemaForm({
    schema: STEPS[stepName].schema,
    defaultValues: wizardDraft.getState().answers ?? createEmptyAnswers(language),
    onSubmit: () => (stepName === 'preview' ? finishWizard() : continueWizard()),
  });
  const { control, getValues, subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => wizardDraft.setState({ answers: values }),
      }),
    [subscribe, wizardDraft],
  );

  function moveBy(stepCount) {
    const stepNames = [...listStepNames(getValues()), 'preview'];
    // Resetting clears the errors, and stops validation on each keystroke until the next submit.
    form.reset(getValues());
    wizardDraft.setState({ stepName: stepNames[stepNames.indexOf(stepName) + stepCount] });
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
      moveBy(1);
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
    moveBy,
    stepCount: stepNames.length,
    stepNumber: stepNames.indexOf(stepName) + 1,
    subject: {
      gender,
      name: normalizeLine(firstName),
      context: getSubjectContext({ createdFor, gender }) ?? undefined,
    },
  };
}
