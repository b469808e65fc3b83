import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Blank } from '@/components/Blank';
import { LinkButton } from '@/components/Button';
import { layout } from '@/components/layout';
import { Panel, RowPanel, Section } from '@/components/Panel';
import { Caption } from '@/components/Text';
import { NO_FILTER } from '@/features/filters/logic/filter';
import { useChangeFilter } from '@/features/filters/state/filterStore';
import { playsIn, type Timeline } from '@/features/ledger/logic/timeline';
import { NetResult } from '@/features/sessions/ui/NetResult';
import { SessionRow } from '@/features/sessions/ui/SessionRow';
import { ProfitChart } from '@/features/stats/ui/chart/ProfitChart';
import { useToday } from '@/hooks/clock';
import { chartSize, space } from '@/theme/metrics';
import { lastDays } from '@/time/periods';

const DAYS = 30;
const SESSIONS = 5;

export const RecentPlay = memo(function RecentPlay({
  timeline,
}: {
  timeline: Timeline;
}): ReactNode {
  const navigation = useNavigation();
  const changeFilter = useChangeFilter();
  const today = useToday();
  const period = useMemo(() => lastDays(DAYS, today), [today]);
  const recent = useMemo(() => playsIn(timeline, period), [timeline, period]);
  const header = (
    <View style={layout.spread}>
      <Caption role="heading">{`Last ${DAYS} days`}</Caption>
      <NetResult plays={recent} />
    </View>
  );

  function seeAll(): void {
    changeFilter(NO_FILTER);
    navigation.navigate('Tabs', { screen: 'History' });
  }

  return (
    <>
      <Panel style={styles.chart}>
        {recent.length > 0 ? (
          <ProfitChart
            plays={recent}
            axis="date"
            fromMs={period.startMs}
            height={chartSize.compact}
            header={header}
          />
        ) : (
          <Blank icon="calendar-clear-outline" message={`No sessions in the last ${DAYS} days.`} />
        )}
      </Panel>
      <Section title="Recent sessions" beside={<LinkButton label="See all" onPress={seeAll} />}>
        <RowPanel>
          {timeline
            .slice(-SESSIONS)
            .reverse()
            .map((play) => (
              <SessionRow key={play.session.id} play={play} />
            ))}
        </RowPanel>
      </Section>
    </>
  );
});

const styles = StyleSheet.create({ chart: { paddingTop: space.xs } });
