/** Colors that keep their value in both schemes: the star, and surfaces that are always dark. */
const fixedColors = {
  star: '#F2B84B',
  'on-deep': '#FFFFFF',
  'deep-green': '#2A5746',
  'deep-green-end': '#3B765F',
  'deep-violet': '#2C2A62',
  'deep-violet-end': '#4D499B',
  scrim: 'rgba(8, 12, 10, 0.55)',
};

export const lightColors = {
  ...fixedColors,
  background: '#F4F5EF',
  surface: '#FFFFFF',
  'surface-tint': '#E8F0EA',
  border: '#DFE5DD',
  text: '#1C2622',
  muted: '#5A6862',
  primary: '#356B58',
  'primary-tint': '#DDEBE2',
  'on-primary': '#FFFFFF',
  points: '#855508',
  'points-tint': '#FCEFD2',
  sleep: '#5551A6',
  'sleep-tint': '#E8E6F8',
  nap: '#8C89C4',
  milk: '#1F6497',
  'milk-tint': '#DFEEF9',
  breast: '#A8435F',
  'breast-tint': '#FBE4EA',
  bath: '#1B6E70',
  'bath-tint': '#D9F0EE',
  danger: '#B3362B',
  'danger-tint': '#FBE5E1',
};

export type ColorName = keyof typeof lightColors;

export const darkColors: Record<ColorName, string> = {
  ...fixedColors,
  background: '#0D1210',
  surface: '#151D19',
  'surface-tint': '#1E2B25',
  border: '#26332D',
  text: '#ECF2EE',
  muted: '#9CADA4',
  primary: '#86C9AC',
  'primary-tint': '#1F3A30',
  'on-primary': '#0D1210',
  points: '#F2C66D',
  'points-tint': '#3A2F17',
  sleep: '#B3AFF5',
  'sleep-tint': '#292746',
  nap: '#6F6BB0',
  milk: '#8CC5F0',
  'milk-tint': '#182F41',
  breast: '#F2A2B8',
  'breast-tint': '#40222B',
  bath: '#7FD3D0',
  'bath-tint': '#153635',
  danger: '#F29A90',
  'danger-tint': '#42201C',
};

/** A foreground color that has a matching `-tint` background. */
export type Tone = 'primary' | 'points' | 'sleep' | 'milk' | 'breast' | 'bath' | 'danger';

export const CONFETTI_COLORS = ['#F2B84B', '#EBA79E', '#8DB5DE', '#8FB8A2', '#B3AFF5'];

export const SHADOWS = {
  card: '0 2px 10px rgba(20, 34, 28, 0.05)',
  floating: '0 6px 20px rgba(20, 34, 28, 0.14)',
};

const DECORATIVE_TONES = ['milk', 'breast', 'primary', 'sleep', 'points', 'bath'] as const;

/** A tone that is always the same for `seedText`, to give items without a color some variety. */
export function pickTone(seedText: string): Tone {
  const codeSum = [...seedText].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return DECORATIVE_TONES[codeSum % DECORATIVE_TONES.length] ?? 'primary';
}
