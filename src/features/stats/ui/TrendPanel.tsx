import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Blank } from '@/components/Blank';
import { ChoiceBar } from '@/components/ChoiceBar';
import { layout } from '@/components/layout';
import { Panel } from '@/components/Panel';
import { Aside } from '@/components/Text';
import type { Timeline } from '@/features/ledger/logic/timeline';
import { useFormats } from '@/hooks/useFormats';
import { chartSize } from '@/theme/metrics';
import { useContentWidth } from '@/theme/theme';

import { type Axis, AXIS_NAMES } from '../logic/chart/trend';
import { netProfitFigure } from '../logic/figures';

import { ProfitChart } from './chart/ProfitChart';
import { FigureCard } from './FigureCards';

const HINT = <Aside>Press or drag on the chart to see a session.</Aside>;

export function TrendPanel({ plays }: { plays: Timeline }): ReactNode {
  const [axis, setAxis] = useState<Axis>('date');
  return (
    <Panel>
      <FigureCard isHero figure={netProfitFigure(plays, useFormats())} width={useContentWidth()} />
      {plays.length < 2 ? (
        <Blank icon="trending-up-outline" message="Log at least 2 sessions to see trends" />
      ) : (
        <View style={layout.stack}>
          <ProfitChart plays={plays} axis={axis} height={chartSize.full} header={HINT} />
          <ChoiceBar label="Horizontal axis" options={AXIS_NAMES} value={axis} onChange={setAxis} />
        </View>
      )}
    </Panel>
  );
}
