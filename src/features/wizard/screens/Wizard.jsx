import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import {
  Flex,
  ProgressBar,
  ScreenHeader,
  ScrollScreen,
  SettingsButton,
  SubmitButton,
  Text,
  TitleBlock,
} from '../../../components';
import { useBackButton, useLocale } from '../../../hooks';
import { STEPS } from '../steps';
import { useWizard } from '../useWizard';

const LONG_STEP_NAMES = ['basics', 'faith', 'marriage', 'about'];

function ContinueAction({ form, stepName }) {
  const { t } = useLocale();
  if (stepName === 'preview') {
    return <SubmitButton form={form} variant="gradient" label={t('wizard.publish')} />;
  }
  const isLongForm = LONG_STEP_NAMES.includes(stepName);
  return <SubmitButton form={form} isLongForm={isLongForm} label={t('common.continue')} />;
}

export function Wizard({ navigation }) {
  const { t } = useLocale();
  const { form, subject, stepName, stepNumber, stepCount, moveSteps } = useWizard();
  const { Content, Actions = ContinueAction } = STEPS[stepName];
  const isFirstStep = stepNumber === 1;
  const goBack = isFirstStep ? navigation.goBack : () => moveSteps(-1);
  useBackButton(goBack, useIsFocused() && !isFirstStep);
  // The swipe gesture of iOS would close the whole wizard instead of going back one step.
  useEffect(
    () => navigation.setOptions({ gestureEnabled: isFirstStep }),
    [isFirstStep, navigation],
  );

  const stepProps = { form, control: form.control, subject, stepName, onNext: () => moveSteps(1) };
  const values = stepName === 'gender' ? { context: form.getValues('createdFor') } : subject;
  const position = t('wizard.position', { number: stepNumber || stepCount, total: stepCount });
  // An account's first wizard has no screen behind it, so its first step leads to Settings.
  const settingsButton = isFirstStep && !navigation.canGoBack() && <SettingsButton />;

  const header = (
    <ScreenHeader leading={settingsButton} onBack={goBack}>
      <Flex>
        <ProgressBar fraction={(stepNumber || stepCount) / stepCount} label={position} />
      </Flex>
      {stepNumber > 0 && (
        <Text variant="small" color="textMuted">
          {position}
        </Text>
      )}
    </ScreenHeader>
  );

  return (
    <ScrollScreen scrollKey={stepName} header={header} footer={<Actions {...stepProps} />}>
      <TitleBlock
        title={t(`wizard.${stepName}.title`, values)}
        subtitle={t(`wizard.${stepName}.subtitle`, values)}
      />
      <Content {...stepProps} />
    </ScrollScreen>
  );
}
