import { zodResolver } from '@hookform/resolvers/zod';
import { renewInsuranceMutation } from '@longbed/api-client';
import { useMutation } from '@tanstack/react-query';
import { FormProvider, useForm } from 'react-hook-form';

import { getErrorCode, getErrorMessage } from '@/api/errors';
import { Button, ErrorBanner, Screen, Text } from '@/components';
import { useDiscardGuard } from '@/navigation/use-discard-guard';

import { insuranceSchema } from '../application-schema';
import { InsuranceFields } from '../components/step-fields';
import { useDocumentUpload } from '../hooks/use-document-upload';
import { storeDriverProfile } from '../hooks/use-driver-profile';

function isDateError(error: unknown): boolean {
  return getErrorCode(error) === 'insurance_expired';
}

export function RenewInsuranceScreen() {
  const form = useForm({ resolver: zodResolver(insuranceSchema), defaultValues: { insuranceExpiresOn: '' } });
  const photo = useDocumentUpload('insurance');
  const leaveScreen = useDiscardGuard(form.formState.isDirty || photo.photos.length > 0);
  const renewInsurance = useMutation({
    ...renewInsuranceMutation(),
    onSuccess(profile) {
      storeDriverProfile(profile);
      leaveScreen();
    },
    onError(error) {
      if (isDateError(error)) form.setError('insuranceExpiresOn', { message: getErrorMessage(error) });
    },
  });

  function submitForm() {
    const insurancePhotoId = photo.validatePhoto();
    return form.handleSubmit((values) => {
      if (insurancePhotoId) renewInsurance.mutate({ body: { ...values, insurancePhotoId } });
    })();
  }

  return (
    <Screen
      title="Update insurance"
      footer={
        <>
          {!isDateError(renewInsurance.error) && <ErrorBanner error={renewInsurance.error} onRetry={submitForm} />}
          <Button
            label="Send for review"
            isLoading={renewInsurance.isPending || photo.isUploading}
            onPress={submitForm}
          />
        </>
      }
    >
      <Text color="textSecondary">Your new card takes effect once we’ve checked it.</Text>
      <FormProvider {...form}>
        <InsuranceFields photo={photo} />
      </FormProvider>
    </Screen>
  );
}
