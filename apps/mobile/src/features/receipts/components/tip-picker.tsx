import type { TipOptions } from '@longbed/api-client';
import { formatMoney, formatPrice } from '@longbed/shared';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button, FormField, Row, Section, SelectableCard, Text } from '@/components';

import type { Feedback } from '../feedback-schema';

type TipPickerProps = { control: Control<Feedback>; options: TipOptions; driverName: string };

export function TipPicker({ control, options, driverName }: TipPickerProps) {
  const { value: tipChoice, onChange } = useController({ control, name: 'tipChoice' }).field;
  const choices = [
    ...options.presets.map(({ percent, amountCents }) => ({
      value: percent,
      title: `${percent}%`,
      caption: formatMoney(amountCents),
    })),
    { value: 'custom', title: 'Other', caption: 'Custom' },
  ];

  return (
    <Section title={`Add a tip · ${driverName} keeps all of it`}>
      <Row role="radiogroup" aria-label="Tip" gap="sm" align="stretch">
        {choices.map(({ value, title, caption }) => (
          <SelectableCard
            key={value}
            isCompact
            isSelected={tipChoice === value}
            onPress={() => onChange(tipChoice === value ? null : value)}
            style={styles.choice}
          >
            <Text variant="bodyStrong" numberOfLines={1} adjustsFontSizeToFit>
              {title}
            </Text>
            <Text variant="caption" color="textSecondary" isTabular numberOfLines={1} adjustsFontSizeToFit>
              {caption}
            </Text>
          </SelectableCard>
        ))}
      </Row>
      {tipChoice !== null && <Button label="No tip" variant="text" size="small" onPress={() => onChange(null)} />}
    </Section>
  );
}

/** It goes in the screen's footer, where neither the keyboard nor scrolling can hide its error. */
export function CustomTipField({ control, options }: Omit<TipPickerProps, 'driverName'>) {
  return (
    <FormField
      control={control}
      name="customTip"
      label="Tip amount"
      icon="logo-usd"
      placeholder={`Up to ${formatPrice(options.maxCents)}`}
      inputMode="decimal"
      autoFocus
    />
  );
}

const styles = StyleSheet.create({ choice: { flex: 1, paddingHorizontal: 0 } });
