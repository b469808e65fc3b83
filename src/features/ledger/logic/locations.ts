import { nameKey } from '@/text/names';

import { oncePer } from './oncePer';
import type { Ledger, Location } from './schemas';
import type { Session } from './sessionSchemas';

export const NO_LOCATION = 'No location';

const namesById = oncePer(
  (locations: readonly Location[]) =>
    new Map<string | null, string>(locations.map(({ id, name }) => [id, name])),
);

export function locationNameOf(
  locations: readonly Location[],
  id: string | null,
): string | undefined {
  return namesById(locations).get(id);
}

export function findLocationNamed(
  locations: readonly Location[],
  name: string,
): Location | undefined {
  const key = nameKey(name);
  return locations.find((location) => nameKey(location.name) === key);
}

export const sessionCountsByLocation = oncePer((sessions: readonly Session[]) => {
  const counts = new Map<string | null, number>();
  sessions.forEach(({ locationId }) => counts.set(locationId, (counts.get(locationId) ?? 0) + 1));
  return counts;
});

export function locationsByUse({ locations, sessions }: Ledger): Location[] {
  const counts = sessionCountsByLocation(sessions);
  return [...locations].sort((a, b) => (counts.get(b.id) ?? 0) - (counts.get(a.id) ?? 0));
}
