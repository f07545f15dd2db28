import type { ReactElement, ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import { direction } from '../messages';
import { fontSize, textAlign } from './flow';
import { fonts } from './fonts';
import { useTheme, type Color } from './theme';

const variants = {
  tiny: { size: 11.5, font: fonts.regular },
  tinyStrong: { size: 11.5, font: fonts.bold },
  small: { size: 14, font: fonts.regular },
  label: { size: 14, font: fonts.bold },
  body: { size: 16, font: fonts.regular },
  strong: { size: 16, font: fonts.bold },
  title: { size: 19, font: fonts.bold },
  figure: { size: 24, font: fonts.bold, maxScale: 1.5 },
  hero: { size: 42, font: fonts.bold, maxScale: 1.15 },
};

interface Props {
  children: ReactNode;
  variant?: keyof typeof variants;
  color?: Color;
  align?: 'start' | 'center' | 'end';
  /** Takes the room that is left in a row. */
  grow?: boolean;
  /** For cells whose width cannot grow with the text. */
  maxScale?: number;
  role?: 'heading' | 'alert';
  testID?: string;
}

export function Text({
  children,
  variant = 'body',
  color,
  align = 'start',
  grow,
  maxScale,
  role,
  testID,
}: Props): ReactElement {
  const theme = useTheme();
  const { size, font, ...limits } = variants[variant];
  const scale = maxScale ?? ('maxScale' in limits ? limits.maxScale : undefined);
  return (
    <NativeText
      testID={testID}
      role={role}
      aria-level={role === 'heading' ? 2 : undefined}
      maxFontSizeMultiplier={scale}
      style={{
        color: theme[color ?? (variant === 'small' || variant === 'tiny' ? 'muted' : 'text')],
        fontFamily: font,
        fontSize: fontSize(size, scale),
        fontVariant: ['tabular-nums'],
        textAlign: align === 'center' ? align : textAlign[align],
        writingDirection: direction(),
        flexShrink: 1,
        flexGrow: grow ? 1 : 0,
      }}
    >
      {children}
    </NativeText>
  );
}
