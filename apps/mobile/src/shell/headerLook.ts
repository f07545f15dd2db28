import { fontSize } from '../ui/flow';
import { fonts } from '../ui/fonts';
import type { Theme } from '../ui/theme';

export function headerLook({ ground, text }: Theme) {
  return {
    headerStyle: { backgroundColor: ground },
    headerShadowVisible: false,
    headerTintColor: text,
    headerTitleStyle: { fontFamily: fonts.bold, fontWeight: 'normal', fontSize: fontSize(21, 1.2) },
  } as const;
}
