import type { DriverProfileResponse } from '@longbed/api-client';
import { createNativeStackNavigator, type NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';

import { Button, ErrorBanner, FieldMessage, Screen, StepProgress } from '@/components';
import { stackScreenOptions } from '@/navigation/stack';
import { useDiscardGuard } from '@/navigation/use-discard-guard';

import { STEP_NAMES, type StepName } from '../application-schema';
import { useApplication, type Application } from '../hooks/use-application';
import { Introduction } from './introduction';
import { RejectedStatus } from './rejected-status';
import { InsuranceFields, PayoutFields, PersonFields, TruckFields } from './step-fields';

type FlowParamList = Record<'Start' | StepName, undefined>;

const FlowStack = createNativeStackNavigator<FlowParamList>();

const stepTitles: Record<StepName, string> = {
  You: 'About you',
  Truck: 'Your truck',
  Insurance: 'Your insurance',
  Payouts: 'Your payouts',
};

type StepScreenProps = {
  step: StepName;
  application: Application;
  navigation: NativeStackNavigationProp<FlowParamList>;
  children: ReactNode;
};

function StepScreen({ step, application: { form, stepMutation, stepPhotos }, navigation, children }: StepScreenProps) {
  const stepIndex = STEP_NAMES.indexOf(step);
  const { errors } = useFormState({ control: form.control });
  // On a small phone the checkboxes and their errors are below the fold.
  const lacksConsent = step === 'Payouts' && (errors.hasConsentedToBackgroundCheck || errors.hasAcceptedDriverTerms);
  const isActive = stepMutation.variables === step;

  function completeStep() {
    stepMutation.mutate(step, {
      onSuccess: (nextStep) => nextStep !== step && navigation.navigate(nextStep, undefined, { pop: true }),
    });
  }

  return (
    <Screen
      title={stepTitles[step]}
      subtitle={`Step ${stepIndex + 1} of ${STEP_NAMES.length}`}
      header={<StepProgress steps={STEP_NAMES} currentIndex={stepIndex} />}
      footer={
        <>
          {lacksConsent && <FieldMessage error="Check both boxes at the end to apply." />}
          <ErrorBanner error={isActive && stepMutation.error} onRetry={completeStep} />
          <Button
            label={stepIndex === STEP_NAMES.length - 1 ? 'Submit application' : 'Continue'}
            isLoading={(isActive && stepMutation.isPending) || stepPhotos[step]?.isUploading}
            onPress={completeStep}
          />
        </>
      }
    >
      {children}
    </Screen>
  );
}

/** The introduction, or the reason for a rejection, and then the steps. A stack gives each step the system's Back. */
export function ApplicationFlow({ rejectedProfile }: { rejectedProfile: DriverProfileResponse | null }) {
  const application = useApplication(rejectedProfile);
  useDiscardGuard(application.hasInput);

  const fieldsByStep: Record<StepName, ReactNode> = {
    You: <PersonFields />,
    Truck: <TruckFields photo={application.truckPhoto} />,
    Insurance: <InsuranceFields photo={application.insurancePhoto} />,
    Payouts: <PayoutFields />,
  };

  return (
    <FormProvider {...application.form}>
      <FlowStack.Navigator screenOptions={stackScreenOptions}>
        <FlowStack.Screen name="Start">
          {({ navigation }) =>
            rejectedProfile ? (
              <RejectedStatus profile={rejectedProfile} onReapply={() => navigation.navigate('You')} />
            ) : (
              <Introduction onStart={() => navigation.navigate('You')} />
            )
          }
        </FlowStack.Screen>
        {STEP_NAMES.map((step) => (
          <FlowStack.Screen key={step} name={step}>
            {({ navigation }) => (
              <StepScreen step={step} application={application} navigation={navigation}>
                {fieldsByStep[step]}
              </StepScreen>
            )}
          </FlowStack.Screen>
        ))}
      </FlowStack.Navigator>
    </FormProvider>
  );
}
