import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FactRow } from '@/components/FactRow';
import { layout } from '@/components/layout';
import { Panel } from '@/components/Panel';
import { Aside, Caption, Text } from '@/components/Text';
import type { Timeline } from '@/features/ledger/logic/timeline';
import { totalsOf } from '@/features/ledger/logic/totals';
import { useFormats } from '@/hooks/useFormats';
import { opacity, radius, size, space } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';
import { toHours } from '@/time/duration';

import {
  cashPokerOf,
  estimateRate,
  type RateEstimate,
  SESSIONS_FOR_ESTIMATE,
} from '../logic/skill';

const EDGE_PERCENT = 8;

function verdictOn({ low, high }: RateEstimate): { title: string; finding: string } {
  if (low > 0)
    return {
      title: 'Probably more than luck',
      finding: 'is all above zero, though that promises nothing about future results',
    };
  if (high < 0)
    return {
      title: 'Probably more than bad luck',
      finding: 'is all below zero, so these games are likely costing you money',
    };
  return { title: 'Too early to tell', finding: 'still includes both winning and losing' };
}

function RangeAgainstZero({
  estimate: { low, high, rate },
}: {
  estimate: RateEstimate;
}): ReactNode {
  const styles = useStyles();
  const { money } = useFormats();
  const from = Math.min(low, 0);
  const span = Math.max(high, 0) - from;
  const place = (value: number): number =>
    EDGE_PERCENT + (span ? (value - from) / span : 0.5) * (100 - 2 * EDGE_PERCENT);
  return (
    <View aria-hidden style={styles.scale}>
      <View style={styles.axis} />
      <View style={[styles.band, { left: `${place(low)}%`, right: `${100 - place(high)}%` }]} />
      <View style={[styles.zero, { left: `${place(0)}%` }]} />
      <View style={[styles.rate, { left: `${place(rate)}%` }]} />
      <Text
        variant="tiny"
        tone="soft"
        align="center"
        allowFontScaling={false}
        style={[styles.zeroLabel, { left: `${place(0)}%` }]}
      >
        {money.axis(0)}
      </Text>
    </View>
  );
}

function Estimate({ cashGames }: { cashGames: Timeline }): ReactNode {
  const { money, numbers } = useFormats();
  const estimate = estimateRate(cashGames);
  const { title, finding } = verdictOn(estimate);
  const hours = numbers.plain(toHours(totalsOf(cashGames).durationMs));
  return (
    <>
      <Text variant="heading">{title}</Text>
      <RangeAgainstZero estimate={estimate} />
      <Aside>{`After ${hours} hours of cash poker, the likely range (about 95%) of your true rate ${finding}.`}</Aside>
      <View>
        <FactRow isSmall label="Rate so far" value={money.hourly(estimate.rate)} />
        <FactRow
          isSmall
          label="Likely range"
          value={`${money.hourly(estimate.low)} to ${money.hourly(estimate.high)}`}
        />
        <FactRow
          isSmall
          label="Hourly standard deviation"
          value={money.amount(estimate.deviation)}
        />
      </View>
    </>
  );
}

/** For cash poker alone: casino results are never presented as skill. */
export function SkillPanel({ plays }: { plays: Timeline }): ReactNode {
  const { numbers } = useFormats();
  const cashGames = cashPokerOf(plays);
  if (cashGames.length === 0) return null;
  const missing = SESSIONS_FOR_ESTIMATE - cashGames.length;
  return (
    <Panel style={layout.closeStack}>
      <Caption role="heading">Skill or luck?</Caption>
      {missing > 0 ? (
        <Aside>{`There are too few results to say. An estimate needs ${numbers.counted(missing, 'more cash poker session')}.`}</Aside>
      ) : (
        <Estimate cashGames={cashGames} />
      )}
    </Panel>
  );
}

const useStyles = themedStyles((palette) => ({
  scale: { height: size.largeIcon, justifyContent: 'center', marginBottom: space.lg },
  axis: { height: size.thickLine, backgroundColor: palette.hairline },
  band: {
    position: 'absolute',
    height: size.dot,
    borderRadius: radius.round,
    backgroundColor: palette.calmBar,
    opacity: opacity.band,
  },
  zero: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: size.line,
    backgroundColor: palette.soft,
  },
  rate: {
    position: 'absolute',
    width: size.dot,
    height: size.dot,
    marginLeft: -size.dot / 2,
    borderRadius: radius.round,
    backgroundColor: palette.ink,
  },
  zeroLabel: {
    position: 'absolute',
    top: size.largeIcon + space.hair,
    width: size.mark,
    marginLeft: -size.mark / 2,
  },
}));
