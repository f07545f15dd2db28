import { StyleSheet } from 'react-native';

import { useTheme, type Color, type Theme } from './theme';

type Styles<Property extends string> = Record<Color, Record<Property, string>>;

export interface Paint {
  ink: Styles<'color'>;
  ground: Styles<'backgroundColor'>;
  edge: Styles<'borderColor'>;
}

function stylesOf<Property extends string>(theme: Theme, property: Property): Styles<Property> {
  const styles = Object.entries(theme).map(([name, color]) => [name, { [property]: color }]);
  return StyleSheet.create(Object.fromEntries(styles));
}

const paints = new Map<Theme, Paint>();

/** The theme's colours as ready styles, which the web draws much faster than inline ones. */
export function usePaint(): Paint {
  const theme = useTheme();
  const paint = paints.get(theme) ?? {
    ink: stylesOf(theme, 'color'),
    ground: stylesOf(theme, 'backgroundColor'),
    edge: stylesOf(theme, 'borderColor'),
  };
  paints.set(theme, paint);
  return paint;
}

export const common = StyleSheet.create({
  fill: { flex: 1 },
  pressed: { opacity: 0.65 },
});
