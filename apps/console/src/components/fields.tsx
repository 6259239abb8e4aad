import { clsx } from 'clsx';
import { useId, type ComponentProps, type ReactNode } from 'react';
import type { IconType } from 'react-icons';
import { IoChevronDown } from 'react-icons/io5';

import styles from './fields.module.css';

type LabelProps = { label: string; isLabelHidden?: boolean; hint?: string; error?: string };
type ControlProps = { id: string; className?: string; 'aria-invalid': boolean; 'aria-describedby'?: string };

function FieldFrame(props: LabelProps & { renderControl: (control: ControlProps) => ReactNode }) {
  const { label, isLabelHidden, hint, error, renderControl } = props;
  const id = useId();
  const message = error ?? hint;
  const messageId = message && `${id}-message`;

  return (
    <div className={styles.field}>
      <label htmlFor={id} className={clsx(styles.label, isLabelHidden && 'visually-hidden')}>
        {label}
      </label>
      {renderControl({ id, className: styles.control, 'aria-invalid': Boolean(error), 'aria-describedby': messageId })}
      {message && (
        <p id={messageId} className={clsx(styles.message, error && styles.error)} role={error && 'alert'}>
          {message}
        </p>
      )}
    </div>
  );
}

type TextFieldProps = LabelProps & ComponentProps<'input'> & { icon?: IconType };

export function TextField({ label, isLabelHidden, hint, error, icon: Icon, ...props }: TextFieldProps) {
  return (
    <FieldFrame
      {...{ label, isLabelHidden, hint, error }}
      renderControl={(control) => (
        <div className={styles.inputBox}>
          {Icon && <Icon />}
          <input autoComplete="off" {...control} {...props} />
        </div>
      )}
    />
  );
}

export function TextArea({ label, isLabelHidden, hint, error, ...props }: LabelProps & ComponentProps<'textarea'>) {
  return (
    <FieldFrame
      {...{ label, isLabelHidden, hint, error }}
      renderControl={(control) => <textarea rows={3} {...control} {...props} />}
    />
  );
}

type SelectFieldProps = LabelProps & ComponentProps<'select'> & { optionLabels: Record<string, string> };

export function SelectField({ label, isLabelHidden, hint, error, optionLabels, ...props }: SelectFieldProps) {
  return (
    <FieldFrame
      {...{ label, isLabelHidden, hint, error }}
      renderControl={(control) => (
        <div className={styles.inputBox}>
          <select {...control} {...props}>
            {Object.entries(optionLabels).map(([value, optionLabel]) => (
              <option key={value} value={value}>
                {optionLabel}
              </option>
            ))}
          </select>
          <IoChevronDown size={14} />
        </div>
      )}
    />
  );
}

type SegmentedControlProps<Value extends string> = {
  label: string;
  optionLabels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>) {
  const { label, optionLabels, value, onChange } = props;
  return (
    <div className={styles.segments} role="group" aria-label={label}>
      {(Object.keys(optionLabels) as Value[]).map((option) => (
        <button key={option} type="button" aria-pressed={option === value} onClick={() => onChange(option)}>
          {optionLabels[option]}
        </button>
      ))}
    </div>
  );
}
