const light = {
  screen: '#FFFFFF',
  card: '#EDF4F5',
  raised: '#F6FAFB',
  ink: '#0B1F22',
  muted: '#596769',
  accent: '#0B7A8D',
  onAccent: '#FFFFFF',
  tint: '#D9ECEF',
  onTint: '#086979',
  cheapest: '#187E52',
  warning: '#8F5200',
  danger: '#D02020',
  divider: '#DDE0E0',
  grip: '#C3CBCC',
  star: '#FFD60A',
  starEdge: '#836D00',
  caution: '#FFF1C2',
  // The same in both themes: Google may ignore map styles in Korea.
  marker: '#2E3942',
  onMarker: '#FFFFFF',
  userPosition: '#1A66E0',
  // The browser preview's base map.
  sea: '#D9E8ED',
  land: '#ECEFEE',
  chosenLand: '#FBFDFD',
  border: '#CDD4D4',
};

export type ColourName = keyof typeof light;
export type Colours = Record<ColourName, string>;

const dark: Colours = {
  ...light,
  screen: '#0D1717',
  card: '#142222',
  raised: '#1B2C2C',
  ink: '#F1FAFA',
  muted: '#B1BABA',
  accent: '#22B8CD',
  onAccent: '#0D1717',
  tint: '#1B4449',
  onTint: '#5FD4E4',
  cheapest: '#3BCB8E',
  warning: '#F5B342',
  danger: '#FF6259',
  divider: '#334747',
  grip: '#465C5C',
  starEdge: '#FFD60A',
  caution: '#3D3412',
  sea: '#091114',
  land: '#1C2727',
  chosenLand: '#283838',
  border: '#3A4A4A',
};

/** Tailwind reads this too. Several pairs sit right on 4.5:1, so use them opaque. */
export const PALETTE = { light, dark };
