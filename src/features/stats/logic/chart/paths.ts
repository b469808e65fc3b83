import { bisectLeft } from 'd3-array';
import type { ScaleLinear } from 'd3-scale';
import { line } from 'd3-shape';

import type { Trend } from './trend';

export type Scale = ScaleLinear<number, number>;
type Corner = [x: number, total: number];

export interface SidePaths {
  line: string;
  area: string;
}

/** Of each pixel column: the first, lowest, highest and last point, which draw the same line. */
export function visiblePoints({ positions, totals }: Trend, x: Scale): number[] {
  const kept: number[] = [];
  const keep = (point: number): unknown => point !== kept.at(-1) && kept.push(point);

  for (let first = 0, next = 0; first < totals.length; first = next) {
    const nextColumn = Math.floor(x(positions[first] ?? 0)) + 1;
    next = bisectLeft(positions, x.invert(nextColumn), first + 1);
    let lowest = first;
    let highest = first;
    for (let point = first + 1; point < next; point++) {
      const total = totals[point] ?? 0;
      if (total < (totals[lowest] ?? 0)) lowest = point;
      else if (total > (totals[highest] ?? 0)) highest = point;
    }
    [first, Math.min(lowest, highest), Math.max(lowest, highest), next - 1].forEach(keep);
  }
  return kept;
}

/** Adds a corner wherever the line crosses zero, so that each side can take its own colour. */
function withZeroCrossings(corners: Corner[]): Corner[] {
  return corners.flatMap((corner, index): Corner[] => {
    const [x, total] = corner;
    const [previousX, previousTotal] = corners[index - 1] ?? corner;
    if (total * previousTotal >= 0) return [corner];
    return [[previousX + ((x - previousX) * previousTotal) / (previousTotal - total), 0], corner];
  });
}

/** Straight segments only: a curve would show totals that the player never had. */
export function trendPaths(trend: Trend, x: Scale, y: Scale): Record<'gain' | 'loss', SidePaths> {
  const corners = withZeroCrossings(
    visiblePoints(trend, x).map((point) => [
      x(trend.positions[point] ?? 0),
      trend.totals[point] ?? 0,
    ]),
  );
  const draw = line<Corner>(
    (corner) => corner[0],
    (corner) => y(corner[1]),
  ).digits(1);
  function side(isOnSide: (corner: Corner) => boolean): SidePaths {
    const path = draw.defined(isOnSide)(corners) ?? '';
    // Every stretch starts on the zero line and all but the last end on it, so they fill as drawn.
    return { line: path, area: `${path}V${y(0)}` };
  }
  return { gain: side(([, total]) => total >= 0), loss: side(([, total]) => total <= 0) };
}
