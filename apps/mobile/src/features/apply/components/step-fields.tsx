import { useNavigation } from '@react-navigation/native';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Banner, Button, CheckboxRow, FormField, Row, Section, Text, TruckIllustration } from '@/components';
import { BankDetailsFields } from '@/features/earnings/components/bank-details-fields';

import { serverRules, type ApplicationValues } from '../application-schema';
import type { DocumentUpload } from '../hooks/use-document-upload';
import { getRelativeDate } from '../relative-date';
import { DateField } from './date-field';
import { DocumentField } from './document-field';
import { InsuranceCardIllustration } from './insurance-card-illustration';
import { ServiceAreaField } from './service-area-field';

export function PersonFields() {
  const { control } = useFormContext<ApplicationValues>();
  return (
    <>
      <FormField
        control={control}
        name="legalName"
        label="Legal name"
        hint="As it’s written on your driver’s license."
        autoComplete="name"
        autoCapitalize="words"
        maxLength={serverRules.legalName.maxLength ?? undefined}
      />
      <DateField
        name="dateOfBirth"
        label="Date of birth"
        minDate={getRelativeDate(-100, 'year')}
        maxDate={getRelativeDate(0, 'day')}
        suggestedDate={getRelativeDate(-30, 'year')}
      />
      <ServiceAreaField />
      <Banner
        tone="neutral"
        icon="lock-closed-outline"
        message="We use your name and age only to check that you can drive. Customers see your first name and your truck."
      />
    </>
  );
}

export function TruckFields({ photo }: { photo: DocumentUpload }) {
  const { control } = useFormContext<ApplicationValues>();
  const sharedProps = { control, autoCorrect: false, style: styles.halfField };
  return (
    <>
      <Row gap="md" align="flex-start">
        <FormField
          {...sharedProps}
          name="truckMake"
          label="Make"
          autoCapitalize="words"
          maxLength={serverRules.truckMake.maxLength ?? undefined}
        />
        <FormField
          {...sharedProps}
          name="truckModel"
          label="Model"
          autoCapitalize="words"
          maxLength={serverRules.truckModel.maxLength ?? undefined}
        />
      </Row>
      <Row gap="md" align="flex-start">
        <FormField {...sharedProps} name="truckYear" label="Year" inputMode="numeric" maxLength={4} />
        <FormField
          {...sharedProps}
          name="plate"
          label="Plate"
          autoCapitalize="characters"
          maxLength={serverRules.plate.maxLength ?? undefined}
        />
      </Row>
      <DocumentField upload={photo} illustration={<TruckIllustration width={170} />} />
    </>
  );
}

export function InsuranceFields({ photo }: { photo: DocumentUpload }) {
  return (
    <>
      <DocumentField upload={photo} illustration={<InsuranceCardIllustration />} />
      <DateField
        name="insuranceExpiresOn"
        label="Expiry date"
        hint="We’ll remind you before it runs out."
        minDate={getRelativeDate(1, 'day')}
        maxDate={getRelativeDate(5, 'year')}
        suggestedDate={getRelativeDate(6, 'month')}
      />
    </>
  );
}

type ConsentFieldProps = {
  name: 'hasConsentedToBackgroundCheck' | 'hasAcceptedDriverTerms';
  label: string;
  description: string;
};

function ConsentField({ name, ...text }: ConsentFieldProps) {
  const { field, fieldState } = useController<ApplicationValues, typeof name>({ name });
  return <CheckboxRow value={field.value} error={fieldState.error?.message} onValueChange={field.onChange} {...text} />;
}

export function PayoutFields() {
  const navigation = useNavigation();
  return (
    <>
      <BankDetailsFields />
      <Section
        title="Before you apply"
        action={<Button label="Read the terms" variant="text" onPress={() => navigation.navigate('Terms')} />}
      >
        <ConsentField
          name="hasConsentedToBackgroundCheck"
          label="I consent to a background check"
          description="It covers your driving and criminal records."
        />
        <ConsentField
          name="hasAcceptedDriverTerms"
          label="I accept the driver terms"
          description="I’ll carry cargo only, never passengers."
        />
      </Section>
      <Text variant="caption" color="textSecondary">
        A person reviews every application. We’ll notify you of the decision.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ halfField: { flex: 1 } });
