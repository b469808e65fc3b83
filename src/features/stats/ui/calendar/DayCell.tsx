import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import type { PlayedPeriod } from '@/features/ledger/logic/timeline';
import { totalsOf } from '@/features/ledger/logic/totals';
import { useFormats } from '@/hooks/useFormats';
import { MINUS } from '@/text/numberFormat';
import { radius, size, space } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';
import { CRAMPED_TEXT_SCALE } from '@/theme/type';

// Fill, outline and sign each tell a win from a loss without colour.
const WON = { shape: 'filled', tone: 'onSignal', sign: '+' } as const;
const LOST = { shape: 'outlined', tone: 'loss', sign: MINUS } as const;
const EVEN = { shape: 'shaded', tone: 'ink', sign: '=' } as const;

interface Props {
  day?: PlayedPeriod;
  isOpen: boolean;
  onPress: () => void;
}

export function DayCell({ day, isOpen, onPress }: Props): ReactNode {
  const styles = useStyles();
  const { money, numbers, dates } = useFormats();
  const dayOfMonth = day && numbers.plain(new Date(day.period.startMs).getDate());

  if (!day?.plays.length) {
    return (
      <View style={styles.cell}>
        <Text variant="small" tone="soft" align="center" maxFontSizeMultiplier={CRAMPED_TEXT_SCALE}>
          {dayOfMonth}
        </Text>
      </View>
    );
  }

  const { netMinor, count } = totalsOf(day.plays);
  const { shape, tone, sign } = netMinor === 0 ? EVEN : netMinor > 0 ? WON : LOST;
  return (
    <Tappable
      aria-label={`${dates.as('weekdayDate', day.period.startMs)}, ${money.result(netMinor)}, ${numbers.counted(count, 'session')}`}
      aria-expanded={isOpen}
      style={[styles.cell, isOpen && styles.open]}
      onPress={onPress}
    >
      <View style={[styles.mark, styles[shape]]}>
        <Text variant="smallAmount" tone={tone} maxFontSizeMultiplier={CRAMPED_TEXT_SCALE}>
          {dayOfMonth}
        </Text>
        <Text variant="tiny" tone={tone} allowFontScaling={false}>
          {sign}
        </Text>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  cell: {
    flex: 1,
    minHeight: size.target,
    justifyContent: 'center',
    padding: size.line,
    borderRadius: radius.control,
    borderWidth: space.hair,
    borderColor: palette.card,
  },
  open: { borderColor: palette.accent },
  mark: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.mark },
  filled: { backgroundColor: palette.gain },
  outlined: { borderWidth: size.thickLine, borderColor: palette.loss },
  shaded: { backgroundColor: palette.raised },
}));
