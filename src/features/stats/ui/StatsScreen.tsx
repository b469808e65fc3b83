import { type ReactNode, useCallback, useRef } from 'react';

import { PageScroll, type PageScrollHandle, PageTitle } from '@/components/Page';
import { isFiltering } from '@/features/filters/logic/filter';
import { useChangeFilter, useFilter, useFilteredPlays } from '@/features/filters/state/filterStore';
import { FilterBar } from '@/features/filters/ui/FilterBar';
import { NoMatches } from '@/features/filters/ui/NoMatches';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { useFormats } from '@/hooks/useFormats';

import { headlineFigures } from '../logic/figures';

import type { Narrow } from './BreakdownTable';
import { FigureCards } from './FigureCards';
import { StatsDetails } from './StatsDetails';
import { TrendPanel } from './TrendPanel';

export function StatsScreen(): ReactNode {
  const formats = useFormats();
  const filter = useFilter();
  const changeFilter = useChangeFilter();
  const plays = useFilteredPlays();
  const detailedPlays = useAfterPaint(plays);
  const scroll = useRef<PageScrollHandle>(null);
  const hasMatches = plays.length > 0 || !isFiltering(filter);

  // Back at the top are the new figures and the button that clears the filter.
  const narrow = useCallback<Narrow>(
    (change) => {
      changeFilter(change);
      scroll.current?.toTop();
    },
    [changeFilter],
  );

  return (
    <PageScroll ref={scroll}>
      <PageTitle title="Stats" />
      <FilterBar hasMatches={hasMatches} />
      {hasMatches ? (
        <>
          <TrendPanel plays={plays} />
          <FigureCards figures={headlineFigures(plays, formats)} />
          {detailedPlays && detailedPlays.length > 0 && (
            <StatsDetails plays={detailedPlays} onNarrow={narrow} />
          )}
        </>
      ) : (
        <NoMatches />
      )}
    </PageScroll>
  );
}
