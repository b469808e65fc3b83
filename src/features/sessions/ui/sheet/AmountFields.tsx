import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { AmountField } from '@/components/form/TextField';
import { layout } from '@/components/layout';
import { Pill } from '@/components/Pill';
import { useFormats } from '@/hooks/useFormats';

import type { SessionValues } from '../../logic/sessionForm';
import type { SheetTask } from '../../logic/sheetTask';

import { fill, type SessionForm } from './form';

interface Props {
  form: SessionForm;
  task: SheetTask;
}

/** Each tap adds one more of the first buy-in, not of the total so far. */
function RebuyPill({ form, task }: Props): ReactNode {
  const { money } = useFormats();
  const total = money.parse(useWatch({ control: form.control, name: 'buyIn' }));
  const [lastRebuy, setLastRebuy] = useState(() =>
    task.kind === 'cashOut'
      ? { each: task.record.firstBuyInMinor, total: task.record.buyInMinor }
      : undefined,
  );
  if (typeof total !== 'number' || total === 0) return null;

  const each = (lastRebuy?.total === total && lastRebuy.each) || total;
  return (
    <Pill
      label={`+${money.brief(each)} rebuy`}
      onPress={() => {
        setLastRebuy({ each, total: total + each });
        fill(form, { buyIn: money.editable(total + each) });
      }}
    />
  );
}

function firstTextAfterAmounts({
  category,
  pokerType,
  casinoGame,
  isRunning,
}: SessionValues): keyof SessionValues {
  if (category === 'casino') return casinoGame === 'other' ? 'customGameName' : 'location';
  if (pokerType === 'cash') return 'stakes';
  return isRunning ? 'location' : 'finishPosition';
}

export function AmountFields({ form, task }: Props): ReactNode {
  const isRunning = useWatch({ control: form.control, name: 'isRunning' });
  const onward = (): keyof SessionValues => firstTextAfterAmounts(form.getValues());
  return (
    <View style={layout.closeStack}>
      <View style={layout.pair}>
        <AmountField
          form={form}
          name="buyIn"
          label="Buy-in"
          next={isRunning ? onward : () => 'cashOut'}
          style={layout.half}
        />
        {!isRunning && (
          <AmountField
            form={form}
            name="cashOut"
            label="Cash-out"
            next={onward}
            style={layout.half}
          />
        )}
      </View>
      <View style={layout.wrap}>
        {/* During play a rebuy goes through the Dashboard, which asks about limits. */}
        {task.kind !== 'correct' && <RebuyPill form={form} task={task} />}
        {!isRunning && (
          <Pill label="Busted" style={layout.toEnd} onPress={() => fill(form, { cashOut: '0' })} />
        )}
      </View>
    </View>
  );
}
