const dark = {
  canvas: '#0C1420',
  card: '#162131',
  raised: '#1F2D41',
  hairline: '#27374D',
  edge: '#66788F',
  ink: '#F2F5F9',
  soft: '#9DABBD',
  brass: '#D8B660',
  onBrass: '#17130A',
  accent: '#D8B660',
  accentWash: '#2D3337',
  gain: '#45D08A',
  loss: '#FF7B70',
  /** Text on a fill of gain or loss. */
  onSignal: '#0C1420',
  amber: '#FFA033',
  amberBar: '#FFA033',
  calmBar: '#74AEE3',
  scrim: '#03070DB8',
};

export type Palette = typeof dark;
export type Tone = keyof Palette;

const light: Palette = {
  canvas: '#F6F3EC',
  card: '#FFFFFF',
  raised: '#ECE7DA',
  hairline: '#E0DACB',
  edge: '#7D8594',
  ink: '#14202F',
  soft: '#526075',
  brass: dark.brass,
  onBrass: dark.onBrass,
  accent: '#76590E',
  accentWash: '#FAF5E9',
  gain: '#0A7040',
  loss: '#B92B22',
  onSignal: '#FFFFFF',
  amber: '#964F00',
  amberBar: '#D67700',
  calmBar: '#2A6399',
  scrim: '#14202F73',
};

export const palettes = { dark, light };
export type Scheme = keyof typeof palettes;

export function toneOfResult(value: number | null): Tone {
  if (!value) return 'ink';
  return value > 0 ? 'gain' : 'loss';
}
