import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { ChoiceField } from '@/components/form/ChoiceField';
import { TextField } from '@/components/form/TextField';
import { layout } from '@/components/layout';
import { Caption } from '@/components/Text';
import {
  CASINO_GAME_NAMES,
  CATEGORY_NAMES,
  FORMAT_NAMES,
  POKER_TYPE_NAMES,
  VARIANT_NAMES,
} from '@/features/ledger/logic/games';
import type { Ledger } from '@/features/ledger/logic/schemas';

import { earlierTextsOf } from '../../logic/suggestions';

import { fill, type SessionForm } from './form';
import { Suggestions } from './Suggestions';

interface Props {
  form: SessionForm;
  ledger: Ledger;
}

function RememberedText({
  form,
  ledger,
  name,
  ...field
}: Props & { name: 'stakes' | 'customGameName'; label: string; placeholder?: string }): ReactNode {
  return (
    <TextField
      {...field}
      form={form}
      name={name}
      next={() => 'location'}
      suggest={(text) => (
        <Suggestions
          names={earlierTextsOf(ledger.sessions)[name]}
          text={text}
          onPick={(picked) => fill(form, { [name]: picked })}
        />
      )}
    />
  );
}

function PokerFields({ form, ledger }: Props): ReactNode {
  const [pokerType, isRunning] = useWatch({
    control: form.control,
    name: ['pokerType', 'isRunning'],
  });
  const count = {
    form,
    keyboardType: 'number-pad',
    placeholder: 'Optional',
    style: layout.half,
  } as const;
  return (
    <>
      <ChoiceField form={form} name="pokerType" label="Type" options={POKER_TYPE_NAMES} />
      <ChoiceField form={form} name="pokerVariant" label="Variant" options={VARIANT_NAMES} />
      {pokerType === 'cash' && (
        <RememberedText
          form={form}
          ledger={ledger}
          name="stakes"
          label="Stakes"
          placeholder="Small blind/big blind"
        />
      )}
      {pokerType === 'tournament' && (
        <ChoiceField form={form} name="tournamentFormat" label="Format" options={FORMAT_NAMES} />
      )}
      {pokerType === 'tournament' && !isRunning && (
        <View style={layout.pair}>
          <TextField
            {...count}
            name="finishPosition"
            label="Finishing position"
            caption="Position"
            next={() => 'fieldSize'}
          />
          <TextField {...count} name="fieldSize" label="Field size" next={() => 'location'} />
        </View>
      )}
    </>
  );
}

function CasinoFields({ form, ledger }: Props): ReactNode {
  const casinoGame = useWatch({ control: form.control, name: 'casinoGame' });
  return (
    <>
      <ChoiceField form={form} name="casinoGame" label="Casino game" options={CASINO_GAME_NAMES} />
      {casinoGame === 'other' && (
        <RememberedText form={form} ledger={ledger} name="customGameName" label="Game name" />
      )}
    </>
  );
}

export function GameFields(props: Props): ReactNode {
  const category = useWatch({ control: props.form.control, name: 'category' });
  return (
    <View style={layout.closeStack}>
      <Caption>Game</Caption>
      <ChoiceField form={props.form} name="category" label="Category" options={CATEGORY_NAMES} />
      {category === 'poker' ? <PokerFields {...props} /> : <CasinoFields {...props} />}
    </View>
  );
}
