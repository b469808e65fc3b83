import type { ReactNode } from 'react';

import { Blank } from '@/components/Blank';
import { Button } from '@/components/Button';

import { NO_FILTER } from '../logic/filter';
import { useChangeFilter } from '../state/filterStore';

export function NoMatches(): ReactNode {
  const changeFilter = useChangeFilter();
  return (
    <Blank icon="funnel-outline" message="No sessions match these filters">
      <Button look="plain" label="Clear filters" onPress={() => changeFilter(NO_FILTER)} />
    </Blank>
  );
}
