import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChoiceField } from '@/components/form/ChoiceField';
import { TextField } from '@/components/form/TextField';
import { layout } from '@/components/layout';
import { Caption } from '@/components/Text';
import { VENUE_NAMES } from '@/features/ledger/logic/games';
import { findLocationNamed, locationsByUse } from '@/features/ledger/logic/locations';
import type { Ledger } from '@/features/ledger/logic/schemas';

import { fill, type SessionForm } from './form';
import { Suggestions } from './Suggestions';

export function PlaceFields({ form, ledger }: { form: SessionForm; ledger: Ledger }): ReactNode {
  function pick(name: string): void {
    const location = findLocationNamed(ledger.locations, name);
    if (location) fill(form, { location: name, venueMode: location.venueMode });
  }

  return (
    <View style={layout.closeStack}>
      <Caption>Where</Caption>
      <ChoiceField form={form} name="venueMode" label="Venue" options={VENUE_NAMES} />
      <TextField
        form={form}
        name="location"
        label="Location"
        placeholder="Casino, club or site"
        autoCapitalize="words"
        next={() => 'notes'}
        suggest={(text) => (
          <Suggestions
            names={locationsByUse(ledger).map(({ name }) => name)}
            text={text}
            onPick={pick}
          />
        )}
      />
    </View>
  );
}
