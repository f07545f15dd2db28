import { direction, language } from '../messages';
import type * as Phone from './flow';

/** The web takes its direction from an attribute, not a style. */
export const flowProps = () =>
  ({ dir: direction(), lang: language() }) as ReturnType<typeof Phone.flowProps>;

export const textAlign = { start: 'start', end: 'end' } as unknown as typeof Phone.textAlign;

/** In rem, which follows the browser's text size. */
export const fontSize: typeof Phone.fontSize = (size, maxScale = 9) =>
  `min(${size / 16}rem, ${size * maxScale}px)` as unknown as number;

/** The browser then neither styles, draws nor focuses anything in it, and keeps its layout. */
export const outOfSight = { contentVisibility: 'hidden' } as typeof Phone.outOfSight;
