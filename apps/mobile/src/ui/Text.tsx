import { memo, type ReactElement, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type StyleProp, type TextStyle } from 'react-native';

import { direction } from '../messages';
import { fontSize, textAlign } from './flow';
import { fonts } from './fonts';
import { usePaint } from './paint';
import type { Color } from './theme';

/** `maxScale` bounds the system's text size, for text whose room cannot grow with it. */
function face(size: number, fontFamily: string, color: Color, maxScale?: number) {
  const sheet = StyleSheet.create({
    face: {
      fontFamily,
      fontSize: fontSize(size, maxScale),
      fontVariant: ['tabular-nums'],
      flexShrink: 1,
    },
  });
  return { style: sheet.face, color, maxScale };
}

const variants = {
  tiny: face(11.5, fonts.regular, 'muted', 1.25),
  tinyStrong: face(11.5, fonts.bold, 'text', 1.25),
  cell: face(14, fonts.regular, 'text', 1.25),
  cellStrong: face(14, fonts.bold, 'text', 1.25),
  small: face(14, fonts.regular, 'muted'),
  label: face(14, fonts.bold, 'text'),
  body: face(16, fonts.regular, 'text'),
  strong: face(16, fonts.bold, 'text'),
  title: face(19, fonts.bold, 'text'),
  header: face(21, fonts.bold, 'text', 1.2),
  figure: face(24, fonts.bold, 'text', 1.5),
  hero: face(42, fonts.bold, 'text', 1.15),
};

const styles = StyleSheet.create({
  start: { textAlign: textAlign.start },
  center: { textAlign: 'center' },
  end: { textAlign: textAlign.end },
  rtl: { writingDirection: 'rtl' },
  ltr: { writingDirection: 'ltr' },
  grow: { flexGrow: 1 },
});

interface Props {
  children: ReactNode;
  variant?: keyof typeof variants;
  color?: Color;
  align?: 'start' | 'center' | 'end';
  /** Takes the room that is left in a row. */
  grow?: boolean;
  /** Its box: padding, corners and ground. */
  style?: StyleProp<TextStyle>;
  role?: 'heading' | 'alert';
  testID?: string;
}

export const Text = memo(function Text({
  children,
  variant = 'body',
  color = variants[variant].color,
  align = 'start',
  grow,
  style,
  role,
  testID,
}: Props): ReactElement {
  const { ink } = usePaint();
  return (
    <NativeText
      testID={testID}
      role={role}
      aria-level={role === 'heading' ? 2 : undefined}
      maxFontSizeMultiplier={variants[variant].maxScale}
      style={[
        variants[variant].style,
        ink[color],
        styles[align],
        styles[direction()],
        grow && styles.grow,
        style,
      ]}
    >
      {children}
    </NativeText>
  );
});
