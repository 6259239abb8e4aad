import { zodResolver } from '@hookform/resolvers/zod';
import { checkDriverAge, createDriverApplication, type DriverProfileResponse } from '@longbed/api-client';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { getErrorCode, getErrorMessage } from '@/api/errors';
import { useDevice } from '@/device';
import { tokenizeBankAccount } from '@/features/payments/tokenization';

import {
  applicationSchema,
  buildDefaultValues,
  fieldsByErrorCode,
  STEP_NAMES,
  stepFields,
  type StepName,
} from '../application-schema';
import { useDocumentUpload } from './use-document-upload';
import { storeDriverProfile } from './use-driver-profile';

export type Application = ReturnType<typeof useApplication>;

/** The state that the application's steps share, and what each step's button does. */
export function useApplication(rejectedProfile: DriverProfileResponse | null) {
  const { haptics } = useDevice();
  const form = useForm({
    resolver: zodResolver(applicationSchema),
    defaultValues: buildDefaultValues(rejectedProfile),
    mode: 'onTouched',
  });
  const truckPhoto = useDocumentUpload('truck');
  const insurancePhoto = useDocumentUpload('insurance');
  const stepPhotos: Partial<Record<StepName, typeof truckPhoto>> = { Truck: truckPhoto, Insurance: insurancePhoto };

  async function validateStep(step: StepName): Promise<boolean> {
    // A touched field validates again as it is corrected.
    stepFields[step].forEach((name) => form.setValue(name, form.getValues(name), { shouldTouch: true }));
    const hasPhoto = !stepPhotos[step] || stepPhotos[step].validatePhoto() !== undefined;
    if (!(await form.trigger(stepFields[step], { shouldFocus: true }))) return false;
    // The keyboard would hide the photo's error.
    Keyboard.dismiss();
    return hasPhoto;
  }

  async function submitApplication(): Promise<void> {
    const { accountHolderName, routingNumber, accountNumber, ...values } = applicationSchema.parse(form.getValues());
    const { data: profile } = await createDriverApplication({
      body: {
        ...values,
        truckYear: Number(values.truckYear),
        truckPhotoId: truckPhoto.validatePhoto() ?? '',
        insurancePhotoId: insurancePhoto.validatePhoto() ?? '',
        bankToken: await tokenizeBankAccount({ accountHolderName, routingNumber, accountNumber }),
        hasConsentedToBackgroundCheck: true,
        hasAcceptedDriverTerms: true,
      },
    });
    haptics.play('success');
    storeDriverProfile(profile);
  }

  /** Completes `step` and returns the step to show next: the following one, or the one that holds a refused field. */
  async function completeStep(step: StepName): Promise<StepName> {
    if (!(await validateStep(step))) return step;
    try {
      const { dateOfBirth, serviceAreaId } = form.getValues();
      // Checked first, so that an underage applicant never sends a document or a bank number.
      if (step === 'You') await checkDriverAge({ body: { dateOfBirth, serviceAreaId } });
      if (step === 'Payouts') await submitApplication();
    } catch (error) {
      const field = fieldsByErrorCode[getErrorCode(error) ?? ''];
      if (!field) throw error;
      form.setError(field, { message: getErrorMessage(error) });
      return STEP_NAMES.find((name) => stepFields[name].includes(field)) ?? step;
    }
    return STEP_NAMES[STEP_NAMES.indexOf(step) + 1] ?? step;
  }

  return {
    form,
    truckPhoto,
    insurancePhoto,
    stepPhotos,
    stepMutation: useMutation({ mutationFn: completeStep }),
    hasInput: form.formState.isDirty || truckPhoto.photos.length > 0 || insurancePhoto.photos.length > 0,
  };
}
