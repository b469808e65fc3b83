import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { DateField } from '@/components/date/DateField';
import { layout } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { Pill, PillStrip } from '@/components/Pill';
import { MAX_SESSION_HOURS } from '@/features/ledger/logic/sessionSchemas';
import { useServices } from '@/hooks/useServices';
import { formatDuration, HOUR_MS } from '@/time/duration';

import {
  type Anchor,
  durationOf,
  isAnotherTimeOfDay,
  moveStart,
  withLength,
} from '../../logic/sessionTimes';
import type { SheetTask } from '../../logic/sheetTask';

import { fill, type SessionForm } from './form';

const USUAL_HOURS = [1, 2, 3, 4, 5, 6, 8, 10, 12];

export function TimeFields({ form, task }: { form: SessionForm; task: SheetTask }): ReactNode {
  const { now } = useServices();
  const [isRunning, startAt, endAt] = useWatch({
    control: form.control,
    name: ['isRunning', 'startAt', 'endAt'],
  });
  const [anchor, setAnchor] = useState<Anchor>(task.kind === 'cashOut' ? 'start' : undefined);
  const durationMs = durationOf({ startAt, endAt });

  function pickStart(picked: string): void {
    fill(
      form,
      isRunning ? { startAt: picked } : moveStart({ startAt, endAt }, picked, now(), anchor),
    );
    if (isAnotherTimeOfDay(startAt, picked)) setAnchor('start');
  }

  function pickEnd(picked: string): void {
    fill(form, { endAt: picked });
    setAnchor('end');
  }

  function pickLength(hours: number): void {
    fill(form, withLength({ startAt, endAt }, hours, now(), anchor));
  }

  return (
    <View style={layout.closeStack}>
      {task.kind === 'cashOut' && endAt === '' && (
        <Notice
          tone="amber"
          text={`This session has been running for more than ${MAX_SESSION_HOURS} hours. When did it really end?`}
        />
      )}
      <View style={layout.pair}>
        <DateField
          form={form}
          name="startAt"
          label="Start"
          mode="datetime"
          onPick={pickStart}
          style={layout.half}
        />
        {!isRunning && (
          <DateField
            form={form}
            name="endAt"
            label="End"
            onPick={pickEnd}
            mode="datetime"
            fallbackMs={Date.parse(startAt) || undefined}
            style={layout.half}
          />
        )}
      </View>
      {!isRunning && (
        <PillStrip>
          {USUAL_HOURS.map((hours) => (
            <Pill
              key={hours}
              label={formatDuration(hours * HOUR_MS)}
              isOn={durationMs === hours * HOUR_MS}
              onPress={() => pickLength(hours)}
            />
          ))}
        </PillStrip>
      )}
    </View>
  );
}
