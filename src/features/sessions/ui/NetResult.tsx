import type { ReactNode } from 'react';

import { layout } from '@/components/layout';
import { Text } from '@/components/Text';
import type { Timeline } from '@/features/ledger/logic/timeline';
import { totalsOf } from '@/features/ledger/logic/totals';
import { useFormats } from '@/hooks/useFormats';
import { toneOfResult } from '@/theme/palettes';

/** The signed, coloured net of some sessions. */
export function NetResult({
  plays,
  variant = 'amount',
}: {
  plays: Timeline;
  variant?: 'amount' | 'smallAmount';
}): ReactNode {
  const { netMinor } = totalsOf(plays);
  return (
    <Text variant={variant} tone={toneOfResult(netMinor)} style={layout.toEnd}>
      {useFormats().money.result(netMinor)}
    </Text>
  );
}
