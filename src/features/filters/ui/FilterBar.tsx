import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '@/components/layout';
import { Pill } from '@/components/Pill';
import { CATEGORY_NAMES, VENUE_NAMES } from '@/features/ledger/logic/games';
import { locationNameOf, NO_LOCATION } from '@/features/ledger/logic/locations';
import { useLedger } from '@/features/ledger/state/useLedger';

import { isFiltering, NO_FILTER } from '../logic/filter';
import { useChangeFilter, useFilter } from '../state/filterStore';

import { GameChoices, LocationChoices, VenueChoices } from './filterChoices';
import { FilterMenu } from './FilterMenu';
import { RangePicker } from './RangePicker';

/** With no matches, the empty state below it has the button that clears. */
export const FilterBar = memo(function FilterBar({
  hasMatches,
}: {
  hasMatches: boolean;
}): ReactNode {
  const filter = useFilter();
  const changeFilter = useChangeFilter();
  const locations = useLedger((ledger) => ledger.locations);
  const games = [
    ...filter.categories.map((category) => CATEGORY_NAMES[category]),
    ...filter.gameTypes.map(({ name }) => name),
  ];
  return (
    <View style={layout.closeStack}>
      <RangePicker range={filter.range} onChange={(range) => changeFilter({ range })} />
      <View style={layout.wrap}>
        <FilterMenu title="Game" chosenNames={games}>
          <GameChoices />
        </FilterMenu>
        <FilterMenu title="Venue" chosenNames={filter.venueModes.map((mode) => VENUE_NAMES[mode])}>
          <VenueChoices />
        </FilterMenu>
        <FilterMenu
          title="Location"
          chosenNames={filter.locationIds.map((id) => locationNameOf(locations, id) ?? NO_LOCATION)}
        >
          <LocationChoices />
        </FilterMenu>
        {hasMatches && isFiltering(filter) && (
          <Pill label="Clear" aria-label="Clear filters" onPress={() => changeFilter(NO_FILTER)} />
        )}
      </View>
    </View>
  );
});
