import { max } from 'd3-array';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '@/components/layout';
import { ShareBar } from '@/components/Meter';
import { Tappable } from '@/components/Tappable';
import { Aside, Text } from '@/components/Text';
import type { Filter } from '@/features/filters/logic/filter';
import { hourlyRateOf, roiOf } from '@/features/ledger/logic/totals';
import { describeVolume } from '@/features/sessions/logic/describe';
import { useFormats } from '@/hooks/useFormats';
import { dotted } from '@/text/dotted';
import { radius, size, space } from '@/theme/metrics';
import { toneOfResult } from '@/theme/palettes';
import { themedStyles } from '@/theme/theme';

import type { BreakdownRow } from '../logic/breakdowns';

import { FirstRows } from './FirstRows';

export type Narrow = (change: Partial<Filter>) => void;

interface RowProps {
  row: BreakdownRow;
  /** The largest win or loss of the table, which fills a bar. */
  widestMinor: number;
  isMarkedBest: boolean;
  onNarrow: Narrow;
}

function Row({
  row: { name, totals, bigBlindsPerHour, filter },
  widestMinor,
  isMarkedBest,
  onNarrow,
}: RowProps): ReactNode {
  const styles = useStyles();
  const { money, numbers } = useFormats();
  const { netMinor } = totals;
  const isProfit = netMinor > 0;
  const volume = dotted(
    describeVolume(totals, numbers),
    isMarkedBest && !isProfit && 'smallest loss',
  );
  const rates = dotted(
    money.hourly(hourlyRateOf(totals)),
    typeof bigBlindsPerHour === 'number'
      ? `${numbers.tenths(bigBlindsPerHour)} bb/h`
      : `ROI ${numbers.percent(roiOf(totals))}`,
  );
  const frame = {
    'aria-label': [name, isMarkedBest && 'Most profitable', money.result(netMinor), volume, rates]
      .filter(Boolean)
      .join(', '),
    style: [layout.tightStack, styles.row],
  };
  const content = (
    <>
      <View style={layout.spread}>
        <View style={layout.wrap}>
          <Text variant="heading">{name}</Text>
          {isMarkedBest && (
            <View style={[styles.badge, isProfit && styles.profitBadge]}>
              <Text variant="tag" tone={isProfit ? 'accent' : 'soft'}>
                Most profitable
              </Text>
            </View>
          )}
        </View>
        <Text variant="amount" tone={toneOfResult(netMinor)} style={layout.toEnd}>
          {money.result(netMinor)}
        </Text>
      </View>
      <ShareBar fraction={Math.abs(netMinor) / widestMinor} tone={toneOfResult(netMinor)} />
      <View style={layout.spread}>
        <Aside>{volume}</Aside>
        <Aside>{rates}</Aside>
      </View>
    </>
  );
  return filter ? (
    <Tappable {...frame} accessibilityHint="Filters to this row" onPress={() => onNarrow(filter)}>
      {content}
    </Tappable>
  ) : (
    <View {...frame} accessible role="group">
      {content}
    </View>
  );
}

export function BreakdownTable({
  rows,
  marksBest = false,
  onNarrow,
}: {
  rows: BreakdownRow[];
  marksBest?: boolean;
  onNarrow: Narrow;
}): ReactNode {
  const widestMinor = max(rows, ({ totals }) => Math.abs(totals.netMinor)) || 1;
  return (
    <FirstRows
      rows={rows}
      renderRow={(row, index) => (
        <Row
          key={row.key}
          row={row}
          widestMinor={widestMinor}
          isMarkedBest={marksBest && index === 0}
          onNarrow={onNarrow}
        />
      )}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  row: { paddingVertical: space.md },
  badge: {
    paddingHorizontal: space.sm,
    borderRadius: radius.round,
    borderWidth: size.line,
    borderColor: palette.edge,
  },
  profitBadge: { borderColor: palette.accent, backgroundColor: palette.accentWash },
}));
