import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/Button';
import { layout } from '@/components/layout';
import { Panel, Section } from '@/components/Panel';
import { Aside, Text } from '@/components/Text';
import { splitBy, type Timeline } from '@/features/ledger/logic/timeline';
import { totalsOf } from '@/features/ledger/logic/totals';
import { useLedger } from '@/features/ledger/state/useLedger';
import { NetResult } from '@/features/sessions/ui/NetResult';
import { SessionRow } from '@/features/sessions/ui/SessionRow';
import { useFormats } from '@/hooks/useFormats';
import { dotted } from '@/text/dotted';
import { space } from '@/theme/metrics';
import { CRAMPED_TEXT_SCALE } from '@/theme/type';
import { monthOf, weekdaysFrom } from '@/time/periods';

import { weeksOf } from '../../logic/calendar';
import { FirstRows } from '../FirstRows';

import { DayCell } from './DayCell';

/** Opens on the latest month with play, and steps over months with none. */
export function ResultCalendar({ plays }: { plays: Timeline }): ReactNode {
  const { money, numbers, dates } = useFormats();
  const weekStartsOn = useLedger(({ settings }) => settings.weekStartsOn);
  const months = useMemo(() => splitBy(plays, monthOf), [plays]);
  const [monthMs, setMonthMs] = useState<number>();
  const [dayMs, setDayMs] = useState<number>();

  const month = months.find(({ period }) => period.startMs === monthMs) ?? months.at(-1);
  if (!month) return null;
  const [earlier, later] = [-1, 1].map(
    (step) => months[months.indexOf(month) + step]?.period.startMs,
  );
  const weeks = weeksOf(month, weekStartsOn);
  const playedDays = weeks.flat().filter((day) => day?.plays.length);
  const openDay = playedDays.find((day) => day?.period.startMs === dayMs);

  return (
    <Section title="Calendar">
      <Panel style={styles.panel}>
        <View style={layout.row}>
          <IconButton
            icon="chevron-back"
            label="Earlier month"
            disabled={earlier === undefined}
            onPress={() => setMonthMs(earlier)}
          />
          <View style={layout.lines}>
            <Text variant="heading" align="center">
              {dates.as('monthYear', month.period.startMs)}
            </Text>
            <Aside align="center">
              {dotted(
                `${numbers.counted(playedDays.length, 'day')} played`,
                money.result(totalsOf(month.plays).netMinor),
              )}
            </Aside>
          </View>
          <IconButton
            icon="chevron-forward"
            label="Later month"
            disabled={later === undefined}
            onPress={() => setMonthMs(later)}
          />
        </View>
        <View aria-hidden style={styles.week}>
          {weekdaysFrom(weekStartsOn).map((weekday) => (
            <Text
              key={weekday}
              variant="tiny"
              tone="soft"
              align="center"
              maxFontSizeMultiplier={CRAMPED_TEXT_SCALE}
              style={layout.fill}
            >
              {dates.weekdayName(weekday, 'shortWeekday')}
            </Text>
          ))}
        </View>
        <View>
          {weeks.map((week, row) => (
            <View key={row} style={styles.week}>
              {week.map((day, column) => (
                <DayCell
                  key={column}
                  day={day}
                  isOpen={day === openDay}
                  onPress={() => setDayMs(day === openDay ? undefined : day?.period.startMs)}
                />
              ))}
            </View>
          ))}
        </View>
        <Text variant="tiny" tone="soft" align="center">
          Winning days are filled, losing days outlined.
        </Text>
      </Panel>
      {openDay && (
        <Section
          title={dates.as('weekdayDate', openDay.period.startMs)}
          beside={<NetResult plays={openDay.plays} variant="smallAmount" />}
        >
          <FirstRows
            key={dayMs}
            rows={openDay.plays}
            renderRow={(play) => <SessionRow key={play.session.id} play={play} />}
          />
        </Section>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.sm, paddingHorizontal: space.xs },
  week: { flexDirection: 'row' },
});
