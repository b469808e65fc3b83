import { extent, group, pairs, range } from 'd3-array';
import * as fc from 'fast-check';

import { timelineOf } from '@/features/ledger/logic/timeline';
import { createFormats } from '@/text/formats';
import { anyLedger } from '@test/arbitraries';
import { aSession, dailySessions } from '@test/builders';

import { layoutChart } from './layoutChart';
import { visiblePoints } from './paths';
import { nearestPoint } from './trend';

const formats = createFormats('en-US', 'USD', 2);
const measure = (label) => label.length * 7;
const chartOf = (sessions, axis = 'date', width = 316, height = 186) =>
  layoutChart(timelineOf(sessions), axis, { width, height, measure }, formats);
const labelsOf = (ticks) => ticks.map(({ label }) => label);
const reachedByTouch = ({ trend, x, plotWidth }) => [
  ...new Set(range(plotWidth + 1).map((pixel) => nearestPoint(trend, x.invert(pixel)))),
];

function expectDrawable({ paths, moneyTicks, axisTicks }) {
  expect(JSON.stringify(paths)).not.toMatch(/NaN|Infinity/);
  expect([...moneyTicks, ...axisTicks].filter(({ at }) => !Number.isFinite(at))).toEqual([]);
}

const anyChart = fc
  .tuple(
    anyLedger,
    fc.constantFrom('date', 'session', 'hours'),
    fc.oneof(fc.constant(0), fc.nat(440)),
    fc.constantFrom(108, 186),
  )
  .map(([{ sessions }, ...frame]) => chartOf(sessions, ...frame));

test('no path ever holds NaN, and no two labels collide', () => {
  fc.assert(
    fc.property(anyChart, (chart) => {
      expectDrawable(chart);
      for (const [a, b] of pairs(chart.axisTicks))
        expect(b.at - a.at).toBeGreaterThan((measure(a.label) + measure(b.label)) / 2);
      for (const [a, b] of pairs(chart.moneyTicks)) expect(a.at - b.at).toBeGreaterThanOrEqual(14);
    }),
    { numRuns: 300 },
  );
});

test.each([
  ['one session', dailySessions([50])],
  ['three break-evens', dailySessions([0, 0, 0])],
  ['two sessions ending at one instant', [aSession({ result: 5 }), aSession({ result: -9 })]],
  ['a tie between other sessions', [...dailySessions([1, 2]), ...dailySessions([3]), aSession()]],
  ['one huge outlier', dailySessions([5, -5, 99_000_000, 5])],
])('%s draws, and a finger reaches every session', (_name, sessions) => {
  expectDrawable(chartOf(sessions));
  expectDrawable(chartOf(sessions, 'date', 0));
  expect(reachedByTouch(chartOf(sessions))).toEqual(range(1, sessions.length + 1));
});

test('no sessions draw an empty frame around zero', () => {
  expectDrawable(chartOf([]));
  expect(labelsOf(chartOf([]).moneyTicks)).toContain('$0');
});

test('the line starts at 0, is straight, and changes colour where it crosses zero', () => {
  const { paths, x, y } = chartOf(dailySessions([100, -200]), 'session');
  const corner = (position, total) =>
    [x(position), y(total)].map((pixel) => Math.round(pixel * 10) / 10);
  expect(paths.gain.line).toBe(`M${corner(0, 0)}L${corner(1, 10000)}L${corner(1.5, 0)}`);
  expect(paths.loss.line).toContain(`M${corner(1.5, 0)}L${corner(2, -10000)}`);
});

test.each([
  [3, ['Jan 7', 'Jan 8']],
  [30, ['Dec 20', 'Dec 27', 'Jan 3']],
  [300, ['May', 'Jul', 'Sep', 'Nov', '2027']],
  [3650, ['2018', '2020', '2022', '2024', '2026']],
])('date ticks suit %d days', (days, labels) => {
  expect(labelsOf(chartOf(dailySessions(Array(days).fill(1))).axisTicks)).toEqual(
    expect.arrayContaining(labels),
  );
});

test('10,000 sessions keep every peak and trough in a few points a pixel', () => {
  const results = fc.sample(fc.integer({ min: -500, max: 500 }), {
    numRuns: 10_000,
    unbiased: true,
  });
  const { trend, x, plotWidth } = chartOf(dailySessions(results), 'session');
  const extremesByColumn = (points) =>
    [...group(points, (point) => Math.floor(x(point))).values()].map((column) =>
      extent(column, (point) => trend.totals[point]),
    );

  const kept = visiblePoints(trend, x);
  expect(kept.length).toBeLessThanOrEqual(4 * (plotWidth + 1));
  expect(extremesByColumn(kept)).toEqual(extremesByColumn(range(10_001)));
  expect(trend.totals[nearestPoint(trend, 4321.2)]).toBe(
    results.slice(0, 4321).reduce((a, b) => a + b) * 100,
  );
});
