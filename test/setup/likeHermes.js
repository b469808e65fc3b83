// Takes away what Hermes lacks or ignores, so that no test passes only because of Node.
const { MISSING_FROM_INTL } = require('../../lint/missingInHermes');

const MISSING = [
  [Intl, MISSING_FROM_INTL],
  [Intl.NumberFormat.prototype, ['formatToParts', 'formatRange']],
  [Intl.DateTimeFormat.prototype, ['formatRange']],
  [Array.prototype, ['toSorted']],
  [Array, ['fromAsync']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
];
for (const [owner, names] of MISSING) {
  for (const name of names) delete owner[name];
}

Intl.NumberFormat = class extends Intl.NumberFormat {
  constructor(locale, { signDisplay, notation, currencyDisplay, roundingMode, ...honoured } = {}) {
    super(locale, honoured);
  }
};
