// Records for tests. Amounts are in dollars, and tests run in New York's time zone.

/** Saturday, 9 January 2027, 9:25 PM. */
export const NOW = Date.parse('2027-01-09T21:25:00-05:00');
export const HOUR = 3_600_000;
export const DAY = 24 * HOUR;

const iso = (moment) => new Date(moment).toISOString();
const minor = (dollars) => (dollars === undefined ? null : Math.round(dollars * 100));

const NO_POKER = { category: 'casino', pokerType: null, pokerVariant: null, stakes: null };
export const casino = (casinoGame, customGameName = null) => ({
  ...NO_POKER,
  casinoGame,
  customGameName,
});
export const tournament = (tournamentFormat = 'mtt') => ({
  pokerType: 'tournament',
  tournamentFormat,
  stakes: null,
});

let sessionCount = 0;

export function aSession({
  result = 0,
  buyIn = Math.max(200, -result),
  hours = 2,
  end = NOW - HOUR,
  ...fields
} = {}) {
  return {
    id: `session-${String(++sessionCount).padStart(6, '0')}`,
    category: 'poker',
    pokerType: 'cash',
    pokerVariant: 'holdem',
    tournamentFormat: null,
    stakes: '1/2',
    casinoGame: null,
    customGameName: null,
    venueMode: 'live',
    locationId: null,
    startAt: iso(new Date(end).getTime() - hours * HOUR),
    endAt: iso(end),
    buyInMinor: minor(buyIn),
    cashOutMinor: minor(buyIn + result),
    finishPosition: null,
    fieldSize: null,
    notes: '',
    createdAt: iso(end),
    updatedAt: iso(end),
    ...fields,
  };
}

/** One session a day, the last of them yesterday. */
export function dailySessions(results, fields = {}) {
  return results.map((result, index) =>
    aSession({ result, end: NOW - (results.length - index) * DAY, ...fields }),
  );
}

export function aRunningSession(fields = {}) {
  const { endAt, cashOutMinor, finishPosition, fieldSize, ...started } = aSession({
    end: NOW,
    ...fields,
  });
  return { ...started, firstBuyInMinor: started.buyInMinor };
}

export function aLocation(name, venueMode = 'live') {
  return { id: `at ${name}`, name, venueMode, createdAt: iso(NOW - 900 * DAY) };
}

export function someLimits({ daily, weekly, monthly, hours, floor } = {}) {
  const isOn = (value) => value !== undefined;
  return {
    dailyLossMinor: minor(daily),
    weeklyLossMinor: minor(weekly),
    monthlyLossMinor: minor(monthly),
    maxSessionHours: hours ?? null,
    stopLossBalanceMinor: minor(floor),
    enabled: {
      daily: isOn(daily),
      weekly: isOn(weekly),
      monthly: isOn(monthly),
      sessionLength: isOn(hours),
      stopLoss: isOn(floor),
    },
  };
}

export function aLedger({ starting = 1000, settings, limits, ...collections } = {}) {
  return {
    settings: {
      currency: 'USD',
      currencyDigits: 2,
      theme: 'dark',
      weekStartsOn: 0,
      onboarded: true,
      schemaVersion: 1,
      ...settings,
    },
    limits: someLimits(limits),
    locations: [],
    adjustments: [
      {
        id: 'initial',
        kind: 'initial',
        amountMinor: minor(starting),
        date: iso(NOW - 900 * DAY),
        note: '',
      },
    ],
    sessions: [],
    runningSession: null,
    ...collections,
  };
}

export function aBackup(ledger = aLedger()) {
  return { app: 'antebook', schemaVersion: 1, exportedAt: iso(NOW), ...ledger };
}
