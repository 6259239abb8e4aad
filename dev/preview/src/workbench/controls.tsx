import type { ReactNode } from 'react';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function ControlRow({ label, children }: { label: string; children: ReactNode }) {
  return (
    <div className="control-row" role="group" aria-label={label}>
      <span>{label}</span>
      {children}
    </div>
  );
}

type ChoiceProps<Value extends string> = {
  label: string;
  options: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
};

export function Segmented<Value extends string>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <ControlRow label={label}>
      <div className="segmented">
        {(Object.keys(options) as Value[]).map((option) => (
          <button key={option} aria-pressed={option === value} onClick={() => onChange(option)}>
            {options[option]}
          </button>
        ))}
      </div>
    </ControlRow>
  );
}

export function Select<Value extends string>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <ControlRow label={label}>
      <select aria-label={label} value={value} onChange={(event) => onChange(event.target.value as Value)}>
        {(Object.keys(options) as Value[]).map((option) => (
          <option key={option} value={option}>
            {options[option]}
          </option>
        ))}
      </select>
    </ControlRow>
  );
}

export function Switch({ label, isOn, onChange }: { label: string; isOn: boolean; onChange: (isOn: boolean) => void }) {
  return (
    <ControlRow label={label}>
      <button className="switch" role="switch" aria-label={label} aria-checked={isOn} onClick={() => onChange(!isOn)} />
    </ControlRow>
  );
}

export function Indicator({ label, isOn }: { label: string; isOn: boolean }) {
  return (
    <ControlRow label={label}>
      <output className={isOn ? 'indicator is-on' : 'indicator'}>{isOn ? 'On' : 'Off'}</output>
    </ControlRow>
  );
}
