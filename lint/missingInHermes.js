// The parts of Intl that Hermes lacks. Lint bans them, and Jest runs without them.
exports.MISSING_FROM_INTL = [
  'supportedValuesOf',
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];
