import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '@/components/layout';
import { Section } from '@/components/Panel';
import { Pill } from '@/components/Pill';
import { CATEGORY_NAMES, VENUE_NAMES } from '@/features/ledger/logic/games';
import { locationsByUse, NO_LOCATION } from '@/features/ledger/logic/locations';
import { useTimeline, useWholeLedger } from '@/features/ledger/state/useLedger';

import {
  type Filter,
  playedGameTypes,
  toggleCategory,
  toggled,
  toggleGameType,
} from '../logic/filter';
import { useChangeFilter, useFilter } from '../state/filterStore';

interface Choice {
  key: string;
  name: string;
  isOn: boolean;
  change: Partial<Filter>;
}

function Choices({ choices }: { choices: Choice[] }): ReactNode {
  const changeFilter = useChangeFilter();
  return (
    <View style={layout.wrap}>
      {choices.map(({ key, name, isOn, change }) => (
        <Pill
          key={key}
          role="checkbox"
          label={name}
          isOn={isOn}
          onPress={() => changeFilter(change)}
        />
      ))}
    </View>
  );
}

const CATEGORIES = ['poker', 'casino'] as const;

export function GameChoices(): ReactNode {
  const filter = useFilter();
  const played = playedGameTypes(useTimeline());
  // A chosen game stays on offer after its last session is deleted, so that it can be unchosen.
  const offered = [
    ...new Map([...played, ...filter.gameTypes].map((type) => [type.key, type])).values(),
  ];
  const categories = CATEGORIES.map((key) => ({
    key,
    name: CATEGORY_NAMES[key],
    isOn: filter.categories.includes(key),
    change: toggleCategory(filter, key),
  }));
  const games = offered.map((type) => ({
    ...type,
    isOn: filter.gameTypes.some(({ key }) => key === type.key),
    change: toggleGameType(filter, type),
  }));

  return (
    <>
      <Section title="Category">
        <Choices choices={categories} />
      </Section>
      {categories.map(({ key, name }) => {
        const choices = games.filter(({ category }) => category === key);
        return (
          choices.length > 0 && (
            <Section key={key} title={`${name} games`}>
              <Choices choices={choices} />
            </Section>
          )
        );
      })}
    </>
  );
}

export function VenueChoices(): ReactNode {
  const { venueModes } = useFilter();
  const choices = (['live', 'online'] as const).map((key) => ({
    key,
    name: VENUE_NAMES[key],
    isOn: venueModes.includes(key),
    change: { venueModes: toggled(venueModes, key) },
  }));
  return <Choices choices={choices} />;
}

export function LocationChoices(): ReactNode {
  const { locationIds } = useFilter();
  const choices = [...locationsByUse(useWholeLedger()), { id: null, name: NO_LOCATION }].map(
    ({ id, name }) => ({
      key: id ?? '',
      name,
      isOn: locationIds.includes(id),
      change: { locationIds: toggled(locationIds, id) },
    }),
  );
  return <Choices choices={choices} />;
}
