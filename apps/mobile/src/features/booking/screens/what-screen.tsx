import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';

import { Banner, Button, ErrorBanner, FormField, Icon, Row, SwitchRow, Text } from '@/components';
import { PhotoStrip } from '@/features/photos/components/photo-strip';
import { usePhotoUploads } from '@/features/photos/hooks/use-photo-uploads';
import type { ScreenProps } from '@/navigation/routes';

import { SizePicker } from '../components/size-picker';
import { StepScreen } from '../components/step-screen';
import { useDraftStore } from '../hooks/use-draft';
import { useTierPrices } from '../hooks/use-tier-prices';
import { itemSchema } from '../item-form';

export function WhatScreen({ navigation }: ScreenProps<'NewJobWhat'>) {
  const store = useDraftStore();
  const [{ itemDescription, sizeTier, note, hasLiftingHelp, photos }] = useState(store.getState);
  const prices = useTierPrices();
  const { control, handleSubmit, subscribe, formState } = useForm({
    resolver: zodResolver(itemSchema),
    defaultValues: { itemDescription, sizeTier, note, hasLiftingHelp },
  });
  const sizeError = formState.errors.sizeTier?.message;
  const uploads = usePhotoUploads({
    purpose: 'item',
    title: 'Photograph the item',
    hint: 'Get all of it in the frame.',
    initialPhotos: photos,
    onChange: (changedPhotos) => store.setState({ photos: changedPhotos }),
  });

  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => store.setState(values) }),
    [store, subscribe],
  );

  return (
    <StepScreen
      step="What"
      title="What’s the item?"
      footer={
        <>
          {/* The size picker takes no focus, so nothing would scroll to an error beside it. */}
          {sizeError && <Banner tone="danger" message={sizeError} />}
          {uploads.hasFailed && <Banner tone="danger" message="A photo didn’t upload. Retry it or remove it." />}
          <Button
            label={uploads.isUploading ? 'Uploading photos' : 'Continue'}
            isLoading={uploads.isUploading}
            disabled={uploads.hasFailed}
            onPress={handleSubmit(() => navigation.navigate('NewJobWhen'))}
          />
        </>
      }
    >
      <FormField
        control={control}
        name="itemDescription"
        label="Description"
        placeholder="A couch, a washer, ten boxes…"
        returnKeyType="done"
      />
      {!prices.data && !prices.isFetching && <ErrorBanner error={prices.error} onRetry={prices.refetch} />}
      <Controller
        control={control}
        name="sizeTier"
        render={({ field }) => (
          <SizePicker
            value={field.value}
            prices={prices.data?.tiers}
            isLoadingPrices={!prices.data && prices.isFetching}
            onChange={(newSizeTier) => {
              Keyboard.dismiss();
              field.onChange(newSizeTier);
            }}
          />
        )}
      />
      <PhotoStrip
        label="Photos"
        photos={uploads.photos}
        onAdd={uploads.add}
        onRemove={uploads.remove}
        onRetry={uploads.retry}
      />
      <Row gap="md">
        <Icon name="cube-outline" size={18} color="textSecondary" />
        <Text variant="caption" color="textSecondary" style={styles.statement}>
          It must fit in a truck bed. Cargo only, no passengers.
        </Text>
      </Row>
      <Controller
        control={control}
        name="hasLiftingHelp"
        render={({ field }) => (
          <SwitchRow
            label="Someone will help lift"
            description="Drivers come alone and see this first."
            value={field.value}
            onValueChange={field.onChange}
          />
        )}
      />
      <FormField
        control={control}
        name="note"
        label="Note for the driver (optional)"
        placeholder="Gate code, where to park, order number"
        multiline
      />
    </StepScreen>
  );
}

const styles = StyleSheet.create({ statement: { flex: 1 } });
