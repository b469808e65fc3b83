import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useScheme } from '@/theme/theme';

import { Confirm } from '../Confirm';
import { PickerBox } from '../form/PickerBox';

import type { DateInputProps } from './dateInput';

/** The wheels pass through values on their way, so only the last one is reported. */
export function IosDateInput({
  label,
  text,
  isInvalid,
  mode,
  shownMs,
  onChange,
}: DateInputProps): ReactNode {
  const scheme = useScheme();
  const [draft, setDraft] = useState<Date | null>(null);
  return (
    <>
      <PickerBox {...{ label, text, isInvalid }} onPress={() => setDraft(new Date(shownMs))} />
      {draft && (
        <Confirm
          title={label}
          confirmLabel="Done"
          onDismiss={() => setDraft(null)}
          onConfirm={() => {
            onChange(draft.getTime());
            setDraft(null);
          }}
        >
          <DateTimePicker
            mode={mode}
            display="spinner"
            themeVariant={scheme}
            value={draft}
            onValueChange={(_event, date) => setDraft(date)}
            style={styles.wheels}
          />
        </Confirm>
      )}
    </>
  );
}

const styles = StyleSheet.create({ wheels: { alignSelf: 'center' } });
