import { createContext, useContext } from 'react';

export const light = {
  ground: '#EEF1F7',
  card: '#FFFFFF',
  line: '#DDE2ED',
  outline: '#7C86A2',
  text: '#121A33',
  muted: '#515B76',
  accent: '#1F3A8A',
  onAccent: '#FFFFFF',
  tint: '#DFE6FA',
  hero: '#14265A',
  onHero: '#FFFFFF',
  heroMuted: '#BFCBF0',
  heroTint: '#2B3F7E',
  gold: '#FFC24B',
  good: '#11663B',
  goodTint: '#DDF3E6',
  warn: '#7A4A00',
  warnTint: '#FDF0D5',
  danger: '#B3261E',
  dangerTint: '#FCE7E5',
  net: '#14265A',
  regular: '#5B7FE8',
  overtime125: '#C98A0B',
  overtime150: '#E2602B',
  rest: '#A267DE',
  restInk: '#6B2FA8',
  restTint: '#F2EAFB',
};

export type Theme = typeof light;
export type Color = keyof Theme;

export const dark: Theme = {
  ground: '#0C1122',
  card: '#171E36',
  line: '#303B60',
  outline: '#6F7BA3',
  text: '#EEF1FA',
  muted: '#A7B0CB',
  accent: '#A9BEFF',
  onAccent: '#0C1122',
  tint: '#232E56',
  hero: '#1D3272',
  onHero: '#FFFFFF',
  heroMuted: '#C6D1F4',
  heroTint: '#334A93',
  gold: '#FFC24B',
  good: '#8FE0B1',
  goodTint: '#14352A',
  warn: '#F5CF87',
  warnTint: '#3A2E14',
  danger: '#FFB4AB',
  dangerTint: '#45201F',
  net: '#4463C9',
  regular: '#8FA9FF',
  overtime125: '#F2B84B',
  overtime150: '#FF9466',
  rest: '#CDA2F5',
  restInk: '#D6B3F8',
  restTint: '#2A2347',
};

export const COLUMN_WIDTH = 560;

export const ThemeContext = createContext(light);
export const useTheme = (): Theme => useContext(ThemeContext);
