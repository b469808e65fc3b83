// Who may import what. Every feature may also import `ledger` and the shared folders.
const FEATURE_IMPORTS = {
  ledger: [],
  limits: [],
  filters: [],
  adjustments: [],
  backup: [],
  sessions: ['limits'],
  stats: ['filters', 'sessions'],
  history: ['filters', 'sessions'],
  dashboard: ['filters', 'limits', 'sessions', 'stats'],
  onboarding: ['backup'],
  settings: ['backup'],
};

const SHARED = ['components', 'hooks', 'money', 'platform', 'text', 'theme', 'time'];

// Each layer imports only those after it.
const LAYERS = ['ui', 'state', 'data', 'logic'];

module.exports = [
  { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e', './bench'] },
  {
    target: SHARED.map((folder) => `./src/${folder}`),
    from: ['./src/features', './src/navigation'],
  },
  { target: './src/features', from: './src/navigation' },
  ...Object.entries(FEATURE_IMPORTS).map(([feature, others]) => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [...new Set([feature, 'ledger', ...others])].map((allowed) => `./${allowed}`),
  })),
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/features/*/${layer}/**`,
    from: LAYERS.slice(0, index + 1).map((above) => `./src/features/*/${above}/**`),
  })),
];
