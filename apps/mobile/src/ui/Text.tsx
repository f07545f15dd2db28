import type { ReactElement, ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import { useTheme, type Theme } from './theme';

const sizes = { small: 14, body: 16, strong: 16, title: 20, hero: 40 };

interface Props {
  children: ReactNode;
  variant?: keyof typeof sizes;
  color?: keyof Theme;
  testID?: string;
}

export function Text({ children, variant = 'body', color, testID }: Props): ReactElement {
  const theme = useTheme();
  return (
    <NativeText
      testID={testID}
      role={color === 'danger' ? 'alert' : variant === 'title' ? 'heading' : undefined}
      style={{
        color: theme[color ?? (variant === 'small' ? 'muted' : 'text')],
        fontFamily: variant === 'small' || variant === 'body' ? 'Heebo' : 'HeeboBold',
        fontSize: sizes[variant],
        fontVariant: ['tabular-nums'],
        writingDirection: 'rtl',
        flexShrink: 1,
      }}
    >
      {children}
    </NativeText>
  );
}
