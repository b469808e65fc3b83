import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Pill, PillStrip } from '@/components/Pill';
import type { Ledger } from '@/features/ledger/logic/schemas';
import { useFormats } from '@/hooks/useFormats';
import { useContentWidth } from '@/theme/theme';

import { tableKey, usualGamesOf } from '../../logic/usualGames';

import { fill, type SessionForm } from './form';

// Leaves most of the second chip in reach without scrolling.
const WIDEST_SHARE = 0.66;

export function UsualGames({ form, ledger }: { form: SessionForm; ledger: Ledger }): ReactNode {
  const { money } = useFormats();
  const width = useContentWidth();
  const chosenKey = useWatch({ control: form.control, compute: tableKey });
  const games = usualGamesOf(ledger);
  if (games.length === 0) return null;
  return (
    <PillStrip>
      {games.map(({ key, label, table, buyInMinor }) => (
        <Pill
          key={key}
          label={label}
          mostLines={2}
          isOn={key === chosenKey}
          style={{ maxWidth: games.length > 1 ? width * WIDEST_SHARE : width }}
          onPress={() => {
            // An amount that the player typed is not a habit to be replaced.
            const keepsBuyIn =
              key === chosenKey ||
              (form.getFieldState('buyIn').isDirty && form.getValues('buyIn') !== '');
            fill(form, keepsBuyIn ? table : { ...table, buyIn: money.editable(buyInMinor) });
          }}
        />
      ))}
    </PillStrip>
  );
}
