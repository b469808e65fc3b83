import { type ReactNode, type Ref, useImperativeHandle } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Platform, type StyleProp, type ViewStyle } from 'react-native';

import { useToday } from '@/hooks/clock';
import { useFormats } from '@/hooks/useFormats';
import { floorToMinute, toIso, wallClockText } from '@/time/instants';

import { Field, type FieldProps, useFrame } from '../form/Field';

import { AndroidDateInput } from './AndroidDateInput';
import { BrowserDateInput } from './BrowserDateInput';
import type { DateInputProps } from './dateInput';
import { IosDateInput } from './IosDateInput';

const DateInput = Platform.select({
  ios: IosDateInput,
  android: AndroidDateInput,
  default: BrowserDateInput,
});

interface PickerProps extends Pick<DateInputProps, 'label' | 'mode' | 'valueMs' | 'onChange'> {
  ref?: Ref<{ focus: () => void }>;
  /** Where the picker opens while the field is empty. */
  fallbackMs?: number;
  problem?: string;
  style?: StyleProp<ViewStyle>;
}

export function DatePicker({
  ref,
  label,
  mode,
  valueMs,
  fallbackMs,
  problem,
  style,
  onChange,
}: PickerProps): ReactNode {
  const { dates } = useFormats();
  const today = useToday();
  const { view, errorId, reveal, release } = useFrame();
  useImperativeHandle(ref, () => ({ focus: reveal }));

  function report(pickedMs: number | null): void {
    release();
    if (pickedMs === null) return onChange(null);
    // When clocks go back one reading names two instants, and confirming it must not swap them.
    const isSameReading = valueMs !== null && wallClockText(pickedMs) === wallClockText(valueMs);
    if (!isSameReading) onChange(floorToMinute(pickedMs));
  }

  const describe = mode === 'date' ? dates.day : dates.moment;
  return (
    <Field {...{ view, errorId, label, problem, style }}>
      <DateInput
        {...{ label, mode, valueMs, errorId }}
        shownMs={valueMs ?? fallbackMs ?? today}
        text={valueMs === null ? 'Choose…' : describe(valueMs, today)}
        isInvalid={problem !== undefined}
        onChange={report}
      />
    </Field>
  );
}

interface Props<Values extends FieldValues>
  extends FieldProps<Values>, Pick<PickerProps, 'mode' | 'fallbackMs'> {
  /** Takes over setting the value, for a date that moves other fields. */
  onPick?: (iso: string) => void;
}

/** Holds an ISO instant, or '' while empty. */
export function DateField<Values extends FieldValues>({
  form,
  name,
  onPick,
  ...picker
}: Props<Values>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  return (
    <DatePicker
      {...picker}
      ref={ref}
      valueMs={value ? Date.parse(value) : null}
      problem={error?.message}
      onChange={(instantMs) => (onPick ?? onChange)(instantMs === null ? '' : toIso(instantMs))}
    />
  );
}
