import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChoiceBar } from '@/components/ChoiceBar';
import { DatePicker } from '@/components/date/DateField';
import { layout } from '@/components/layout';
import { useToday } from '@/hooks/clock';
import { dayOf, monthOf } from '@/time/periods';

import { type Range, RANGE_NAMES, type RangeKind } from '../logic/filter';

export function RangePicker({
  range,
  onChange,
}: {
  range: Range;
  onChange: (range: Range) => void;
}): ReactNode {
  const today = useToday();

  function choose(kind: RangeKind): void {
    if (kind === range.kind) return;
    onChange(kind === 'custom' ? { kind, fromMs: monthOf(today).startMs, toMs: today } : { kind });
  }

  return (
    <>
      <ChoiceBar
        label="Date range"
        on="canvas"
        options={RANGE_NAMES}
        value={range.kind}
        onChange={choose}
      />
      {range.kind === 'custom' && (
        <View style={layout.pair}>
          <DatePicker
            label="From"
            mode="date"
            valueMs={range.fromMs}
            onChange={(fromMs) => onChange({ ...range, fromMs: fromMs ?? range.fromMs })}
            style={layout.half}
          />
          <DatePicker
            label="To"
            mode="date"
            valueMs={range.toMs}
            problem={dayOf(range.toMs).endMs <= range.fromMs ? 'cannot be before From' : undefined}
            onChange={(toMs) => onChange({ ...range, toMs: toMs ?? range.toMs })}
            style={layout.half}
          />
        </View>
      )}
    </>
  );
}
