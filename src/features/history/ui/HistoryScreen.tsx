import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { type ReactNode, useCallback, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/layout';
import { page, PageTitle } from '@/components/Page';
import { Panel, PanelSlice, Section } from '@/components/Panel';
import { NO_ANCHORING } from '@/components/PanelList';
import { Aside } from '@/components/Text';
import { isFiltering } from '@/features/filters/logic/filter';
import { useFilter, useFilteredPlays } from '@/features/filters/state/filterStore';
import { FilterBar } from '@/features/filters/ui/FilterBar';
import { NoMatches } from '@/features/filters/ui/NoMatches';
import type { PlayedPeriod, Timeline } from '@/features/ledger/logic/timeline';
import { hourlyRateOf, totalsOf } from '@/features/ledger/logic/totals';
import { describeVolume } from '@/features/sessions/logic/describe';
import { NetResult } from '@/features/sessions/ui/NetResult';
import { NoSessions } from '@/features/sessions/ui/NoSessions';
import { SessionRow } from '@/features/sessions/ui/SessionRow';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { useFormats } from '@/hooks/useFormats';
import { dotted } from '@/text/dotted';
import { space } from '@/theme/metrics';

import { type HistoryRow, historyRows, isPlay } from '../logic/historyRows';

function Summary({ plays }: { plays: Timeline }): ReactNode {
  const { money, numbers } = useFormats();
  const totals = totalsOf(plays);
  const volume = dotted(describeVolume(totals, numbers), money.hourly(hourlyRateOf(totals)));
  const net = money.result(totals.netMinor);
  return (
    <Panel accessible role="group" aria-label={`Summary, ${volume}, ${net}`} style={layout.spread}>
      <Aside>{volume}</Aside>
      <NetResult plays={plays} />
    </Panel>
  );
}

function MonthHeading({ period, plays }: PlayedPeriod): ReactNode {
  const { dates } = useFormats();
  return (
    <View style={styles.month}>
      <Section
        title={dates.as('monthYear', period.startMs)}
        beside={<NetResult plays={plays} variant="smallAmount" />}
      />
    </View>
  );
}

const FIRST_ROWS = 12;

const keyOf = (row: HistoryRow): string =>
  isPlay(row) ? `session ${row.session.id}` : `month ${row.period.startMs}`;
const kindOf = (row: HistoryRow): string => (isPlay(row) ? 'session' : 'month');

export function HistoryScreen(): ReactNode {
  const filter = useFilter();
  const plays = useFilteredPlays();
  const rows = useMemo(() => historyRows(plays), [plays]);
  // The list lays out every row it is given, so a new filter shows its first screenful first.
  const isWhole = useAfterPaint(filter) === filter;
  const list = useRef<FlashListRef<HistoryRow>>(null);
  useScrollToTop(list);

  const renderRow = useCallback<ListRenderItem<HistoryRow>>(
    ({ item, index }) =>
      isPlay(item) ? (
        <PanelSlice isFirst={!isPlay(rows[index - 1])} isLast={!isPlay(rows[index + 1])}>
          <SessionRow play={item} />
        </PanelSlice>
      ) : (
        <MonthHeading {...item} />
      ),
    [rows],
  );

  return (
    <FlashList
      ref={list}
      data={isWhole ? rows : rows.slice(0, FIRST_ROWS)}
      overrideProps={{ initialDrawBatchSize: FIRST_ROWS }}
      renderItem={renderRow}
      keyExtractor={keyOf}
      getItemType={kindOf}
      maintainVisibleContentPosition={NO_ANCHORING}
      contentContainerStyle={page.margins}
      ListHeaderComponent={
        <View style={layout.stack}>
          <PageTitle title="History" />
          <FilterBar hasMatches={plays.length > 0} />
          {plays.length > 0 && <Summary plays={plays} />}
        </View>
      }
      ListEmptyComponent={isFiltering(filter) ? NoMatches : NoSessions}
    />
  );
}

const styles = StyleSheet.create({ month: { paddingVertical: space.md } });
