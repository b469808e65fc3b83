import { type ReactNode, useState } from 'react';

import { layout } from '@/components/layout';
import { RowPanel } from '@/components/Panel';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useFormats } from '@/hooks/useFormats';

const AT_FIRST = 7;
// These rows are not virtualised, so a very long table grows in steps.
const STEP = 40;

/** A panel of a list's first rows, which expands. */
export function FirstRows<Row>({
  rows,
  renderRow,
}: {
  rows: readonly Row[];
  renderRow: (row: Row, index: number) => ReactNode;
}): ReactNode {
  const { numbers } = useFormats();
  const [shown, setShown] = useState(AT_FIRST);
  const more = Math.min(STEP, rows.length - shown);
  return (
    <RowPanel>
      {rows.slice(0, shown).map(renderRow)}
      {rows.length > AT_FIRST && (
        <Tappable
          style={layout.listRow}
          onPress={() => setShown(more > 0 ? shown + STEP : AT_FIRST)}
        >
          <Text variant="control" tone="accent" align="center" style={layout.fill}>
            {more > 0 ? `Show ${numbers.plain(more)} more` : 'Show fewer'}
          </Text>
        </Tappable>
      )}
    </RowPanel>
  );
}
