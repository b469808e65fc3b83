import { type ReactNode, useState } from 'react';

import { Blank } from '@/components/Blank';
import { MenuRow } from '@/components/MenuRow';
import { StackPage } from '@/components/Page';
import { PanelList } from '@/components/PanelList';
import { Aside } from '@/components/Text';
import { locationsByUse, sessionCountsByLocation } from '@/features/ledger/logic/locations';
import type { Location } from '@/features/ledger/logic/schemas';
import { useWholeLedger } from '@/features/ledger/state/useLedger';
import { useFormats } from '@/hooks/useFormats';

import { LocationSheet } from './LocationSheet';

export function LocationsScreen(): ReactNode {
  const { numbers } = useFormats();
  const ledger = useWholeLedger();
  const [edited, setEdited] = useState<Location>();
  const usageOf = ({ id }: Location): string =>
    numbers.counted(sessionCountsByLocation(ledger.sessions).get(id) ?? 0, 'session');
  return (
    <StackPage title="Locations">
      <PanelList
        header={
          ledger.locations.length > 0 ? (
            <Aside>Tap a location to rename or delete it.</Aside>
          ) : (
            <Blank
              icon="location-outline"
              message="No locations yet. Type one when you log a session, and it is kept here."
            />
          )
        }
        items={locationsByUse(ledger)}
        renderRow={(location) => (
          <MenuRow
            icon={location.venueMode === 'live' ? 'location-outline' : 'globe-outline'}
            label={location.name}
            value={usageOf(location)}
            onPress={() => setEdited(location)}
          />
        )}
      />
      {edited && (
        <LocationSheet
          location={edited}
          usage={usageOf(edited)}
          onClosed={() => setEdited(undefined)}
        />
      )}
    </StackPage>
  );
}
