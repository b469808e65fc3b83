import { type CSSProperties, type ReactNode, useContext, useState } from 'react';
import { View } from 'react-native';

import { radius, space } from '@/theme/metrics';
import { usePalette } from '@/theme/theme';
import { type } from '@/theme/type';
import { wallClockText } from '@/time/instants';

import { BoxText, useInputBox } from '../form/Field';
import { SubmitContext } from '../form/submit';

import type { DateInputProps } from './dateInput';

const KINDS = {
  date: { type: 'date', max: '9999-12-31', missingTime: 'T12:00' },
  datetime: { type: 'datetime-local', max: '9999-12-31T23:59', missingTime: '' },
};

const COVER: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  padding: `0 ${space.sm}px`,
  border: 0,
  borderRadius: radius.control,
  outline: 0,
  cursor: 'pointer',
  fontFamily: type.small.fontFamily,
  fontSize: type.small.fontSize,
};

/** The browser's own input lies unseen over the app's wording, and shows once keys are used. */
export function BrowserDateInput({
  label,
  mode,
  valueMs,
  text,
  isInvalid,
  errorId,
  onChange,
}: DateInputProps): ReactNode {
  const palette = usePalette();
  const submit = useContext(SubmitContext);
  const [activity, setActivity] = useState<'none' | 'focused' | 'typing'>('none');
  // A date is briefly incomplete while it is typed. The form hears of that only if it stays so.
  const [isIncomplete, setIsIncomplete] = useState(false);
  const kind = KINDS[mode];

  function settle(): void {
    if (isIncomplete) onChange(null);
    setIsIncomplete(false);
  }

  return (
    <View style={useInputBox(activity !== 'none', isInvalid)}>
      <BoxText aria-hidden>{text}</BoxText>
      <input
        type={kind.type}
        max={kind.max}
        aria-label={label}
        aria-invalid={isInvalid}
        aria-describedby={isInvalid ? errorId : undefined}
        value={
          isIncomplete || valueMs === null ? '' : wallClockText(valueMs).slice(0, kind.max.length)
        }
        onChange={({ target: { value } }) => {
          setIsIncomplete(value === '');
          if (value !== '') onChange(new Date(value + kind.missingTime).getTime());
        }}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onFocus={() => setActivity('focused')}
        onKeyUp={() => setActivity('typing')}
        onKeyDown={(event) => {
          if (event.key !== 'Enter') return;
          event.preventDefault();
          settle();
          submit?.();
        }}
        onBlur={() => {
          setActivity('none');
          settle();
        }}
        style={{
          ...COVER,
          color: palette.ink,
          background: palette.canvas,
          opacity: activity === 'typing' ? 1 : 0,
        }}
      />
    </View>
  );
}
