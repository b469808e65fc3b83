import type { ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import { Panel } from '@/components/Panel';
import { useFormats } from '@/hooks/useFormats';
import { usePalette } from '@/theme/theme';

import type { Standing } from '../logic/evaluateLimits';
import { describeExcess } from '../logic/wording';

export function FloorBanner({ standings }: { standings: Standing[] }): ReactNode {
  const formats = useFormats();
  const palette = usePalette();
  const floor = standings.find(({ kind, level }) => kind === 'stopLoss' && level === 'over');
  if (!floor) return null;
  return (
    <Panel style={{ borderColor: palette.loss }}>
      <Notice
        role="alert"
        tone="loss"
        text={`Your balance is ${describeExcess(floor, formats)} of ${formats.money.amount(floor.allowed)}.`}
      />
    </Panel>
  );
}
