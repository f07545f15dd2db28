import type { TextStyle, ViewProps, ViewStyle } from 'react-native';

import { direction } from '../messages';

/** For the root of the app and of each modal. The app's language decides, not the phone's. */
export const flowProps = (): ViewProps => ({ style: { direction: direction() } });

/** React Native swaps these in a right-to-left layout. */
export const textAlign: Record<'start' | 'end', TextStyle['textAlign']> = {
  start: 'left',
  end: 'right',
};

/** The phone scales text itself, up to `maxFontSizeMultiplier`. */
export const fontSize: (size: number, maxScale?: number) => number = (size) => size;

/** For a screen that another covers. A phone's navigator detaches it by itself. */
export const outOfSight: ViewStyle | null = null;
