import { useEffect, useEffectEvent } from 'react';

import type { DatePickerProps } from '@/device';

import { showSystemDialog } from './system-dialog';

export function DatePicker({ title, initialDate, minDate, maxDate, onConfirm, onCancel }: DatePickerProps) {
  const askForDate = useEffectEvent(async () => {
    const content = (
      <input
        type="date"
        name="date"
        aria-label="Date"
        defaultValue={initialDate}
        min={minDate}
        max={maxDate}
        required
      />
    );
    const formData = await showSystemDialog({ title, cancelLabel: 'Cancel', confirmLabel: 'Done', content });
    if (formData) onConfirm(String(formData.get('date')));
    else onCancel();
  });

  useEffect(() => void askForDate(), []);
  return null;
}
