import { useColorScheme } from 'react-native';

const light = {
  ground: '#EEF1F7',
  card: '#FFFFFF',
  line: '#D5DBE8',
  text: '#121A33',
  muted: '#515B76',
  accent: '#1F3A8A',
  onAccent: '#FFFFFF',
  hero: '#14265A',
  onHero: '#FFFFFF',
  danger: '#B3261E',
  regular: '#3558C0',
  overtime125: '#B26A00',
  overtime150: '#C2410C',
  rest: '#7B3FB5',
};

export type Theme = typeof light;

const dark: Theme = {
  ground: '#0C1122',
  card: '#171E36',
  line: '#2E3859',
  text: '#EEF1FA',
  muted: '#A7B0CB',
  accent: '#A9BEFF',
  onAccent: '#0C1122',
  hero: '#1D3272',
  onHero: '#FFFFFF',
  danger: '#FFB4AB',
  regular: '#8FA9FF',
  overtime125: '#F2B84B',
  overtime150: '#FF9466',
  rest: '#CDA2F5',
};

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? dark : light;
}
