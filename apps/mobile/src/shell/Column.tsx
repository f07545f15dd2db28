import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { flowProps } from '../ui/flow';
import { COLUMN_WIDTH } from '../ui/theme';

/** The app in its language's direction. On a wide window it is a centred column. */
export function Column({ children }: { children: ReactNode }): ReactElement {
  const flow = flowProps();
  return (
    <View
      {...flow}
      role="main"
      style={[flow.style, { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' }]}
    >
      {children}
    </View>
  );
}
