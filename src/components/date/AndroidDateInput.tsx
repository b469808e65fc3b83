import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';

import { PickerBox } from '../form/PickerBox';

import type { DateInputProps } from './dateInput';

/** Android has no picker for both, so it asks for the date and then the time. */
export function AndroidDateInput({
  label,
  text,
  isInvalid,
  mode,
  shownMs,
  onChange,
}: DateInputProps): ReactNode {
  function pickTime(day: Date): void {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: day,
      onValueChange: (_event, moment) => onChange(moment.getTime()),
      // The date was confirmed, so it stands with the time it had.
      onDismiss: () => onChange(day.getTime()),
    });
  }

  function pickDate(): void {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: new Date(shownMs),
      onValueChange: (_event, day) => (mode === 'date' ? onChange(day.getTime()) : pickTime(day)),
    });
  }

  return <PickerBox {...{ label, text, isInvalid }} onPress={pickDate} />;
}
