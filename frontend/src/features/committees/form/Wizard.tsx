import { useCallback, useEffect, useState, type ReactNode } from 'react';
import {
  FormProvider,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { v4 as createUuid } from 'uuid';

import type { CommitteeDetail } from '../../../api';
import {
  Button,
  ErrorNotice,
  Notice,
  playHaptic,
  Screen,
  ScreenBody,
  StepProgress,
  Text,
  useAnnouncement,
  useDiscardGuard,
  useMountTapLock,
  type ButtonProps,
} from '../../../components';
import { getDeviceTimeZone, useTranslation } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { spacing } from '../../../theme';
import { useHardwareBack } from './useHardwareBack';
import { useRevalidation } from './useRevalidation';

type WizardStep<Input extends FieldValues> = {
  heading: string;
  /** The fields that must be valid before the next step opens. */
  fields?: FieldPath<Input>[];
  /** An error that has no field to focus. It shows above Continue. */
  error?: string;
  content: ReactNode;
};

type Props<Input extends FieldValues, Output> = {
  title: string;
  submitLabel: string;
  form: UseFormReturn<Input, unknown, Output>;
  steps: [WizardStep<Input>, ...WizardStep<Input>[]];
  mutation: {
    error: unknown;
    isPending: boolean;
    mutate: (
      body: NoInfer<Output> & { id: string; timeZone: string },
      options: { onSuccess: (committee: CommitteeDetail) => void },
    ) => void;
  };
};

/** Steps through `form`, submits it as a new committee and opens that committee. */
export function Wizard<Input extends FieldValues, Output>({
  title,
  submitLabel,
  form,
  steps,
  mutation,
}: Props<Input, Output>) {
  const { t, isRTL } = useTranslation();
  const navigation = useAppNavigation();
  const { discardSheet, allowLeave } = useDiscardGuard(form.formState.isDirty);
  // Every attempt sends the same id, so a retry after a lost response creates no duplicate.
  const [id] = useState(() => createUuid());
  const [stepIndex, setStepIndex] = useState(0);
  const step = steps[stepIndex] ?? steps[0];
  const isLastStep = stepIndex === steps.length - 1;
  const openPreviousStep = useCallback(() => setStepIndex((index) => index - 1), []);

  useAnnouncement(step.heading);
  useRevalidation(form);
  useHardwareBack(stepIndex > 0 ? openPreviousStep : undefined);

  useEffect(() => {
    if (step.error) Keyboard.dismiss();
  }, [step.error]);

  async function openNextStep() {
    if (step.fields && !(await form.trigger(step.fields, { shouldFocus: true }))) return;
    Keyboard.dismiss();
    setStepIndex(stepIndex + 1);
  }

  function openCommittee(committee: CommitteeDetail) {
    playHaptic('success');
    allowLeave();
    navigation.replace('Committee', { committeeId: committee.id });
  }

  const submitForm = form.handleSubmit((output) =>
    mutation.mutate({ ...output, id, timeZone: getDeviceTimeZone() }, { onSuccess: openCommittee }),
  );

  const footer = isLastStep ? (
    <>
      <ErrorNotice error={mutation.error} />
      <SubmitButton label={submitLabel} isBusy={mutation.isPending} onPress={submitForm} />
    </>
  ) : (
    <>
      {step.error && <Notice tone="danger" message={step.error} />}
      <Button label={t('common.continue')} onPress={openNextStep} />
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen
        title={title}
        leading={stepIndex > 0 ? 'back' : 'close'}
        onBack={stepIndex > 0 ? openPreviousStep : undefined}
        trailing={t('committees.wizard.step', { number: stepIndex + 1, total: steps.length })}
        isScrollable={false}
        footer={footer}
      >
        <View style={styles.progress}>
          <StepProgress step={stepIndex + 1} stepCount={steps.length} />
        </View>
        <ScreenBody key={stepIndex} gap="lg">
          <Text
            variant={isRTL ? 'title' : 'headline'}
            role="heading"
            maxFontSizeMultiplier={1.4}
            style={styles.heading}
          >
            {step.heading}
          </Text>
          {step.content}
        </ScreenBody>
      </Screen>
      {discardSheet}
    </FormProvider>
  );
}

/** It replaces Continue, so a double tap on that must not skip the review. */
function SubmitButton(props: ButtonProps) {
  return <Button {...props} disabled={useMountTapLock()} />;
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  heading: { marginTop: spacing.sm },
});
