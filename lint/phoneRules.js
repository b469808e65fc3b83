// What works in a browser and in Jest, but fails on a phone or breaks the privacy promise.
const { MISSING_FROM_INTL } = require('./missingInHermes');

const NO_NETWORK = 'Antebook makes no network calls.';
const NOT_IN_HERMES = 'Hermes, the engine on phones, lacks or ignores this.';
const SLOW_IN_HERMES = 'Hermes builds a native object at each call. Use a cached formatter.';

const NETWORK = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];

const properties = (message, names, object) =>
  names.map((property) => ({ ...(object && { object }), property, message }));

module.exports = {
  'no-restricted-globals': [
    'error',
    ...NETWORK.map((name) => ({ name, message: NO_NETWORK })),
    ...['crypto', 'Temporal', 'Iterator'].map((name) => ({ name, message: NOT_IN_HERMES })),
  ],
  'no-restricted-properties': [
    'error',
    ...properties(NO_NETWORK, [...NETWORK, 'sendBeacon', 'downloadFileAsync', 'upload', 'openURL']),
    ...properties(NOT_IN_HERMES, [
      'toSorted',
      'formatToParts',
      'formatRange',
      'groupBy',
      'fromAsync',
    ]),
    ...properties(NOT_IN_HERMES, MISSING_FROM_INTL, 'Intl'),
    ...properties(SLOW_IN_HERMES, [
      'localeCompare',
      'toLocaleString',
      'toLocaleDateString',
      'toLocaleTimeString',
    ]),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: 'Property[key.name=/^(signDisplay|notation|currencyDisplay|dayPeriod)$/]',
      message: NOT_IN_HERMES,
    },
    {
      selector:
        'MemberExpression[property.name!="next"] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
      message: 'Iterators have no helpers in Hermes. Spread into an array first.',
    },
    {
      selector: 'Property[key.name="fontWeight"]',
      message: 'Android would drop the bundled font. Use the family of that weight.',
    },
  ],
  'no-restricted-imports': [
    'error',
    {
      paths: [
        { name: 'expo/fetch', message: NO_NETWORK },
        { name: 'expo-updates', message: NO_NETWORK },
        {
          name: 'react-native',
          importNames: ['Alert'],
          message: 'It does nothing in a browser. Use Dialog.',
        },
        ...['date-fns', '@expo/vector-icons'].map((name) => ({
          name,
          message: 'Import each part by its own path.',
        })),
      ],
    },
  ],
};
