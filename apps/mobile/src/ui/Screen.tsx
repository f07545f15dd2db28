import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { HeaderHeightContext } from '@react-navigation/elements';
import { useIsFocused } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '../messages';
import { useTheme } from './theme';
import { ToastSlot } from './toast';

function FocusedToast(): ReactElement | null {
  return useIsFocused() ? <ToastSlot /> : null;
}

interface Props {
  children: ReactNode;
  /** The main action: always in view and in thumb reach, above the keyboard too. */
  footer?: ReactNode;
  /** The content scrolls by itself. */
  fixed?: boolean;
}

/** Leaves room for the last row to scroll clear of a toast. */
export const contentPadding = { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 72 };

export function Screen({ children, footer, fixed = false }: Props): ReactElement {
  const theme = useTheme();
  const { bottom } = useSafeAreaInsets();
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={useContext(HeaderHeightContext)}
      style={{ flex: 1, backgroundColor: theme.ground }}
    >
      <View style={{ flex: 1 }}>
        {fixed ? (
          children
        ) : (
          <ScrollView
            tabIndex={0}
            contentContainerStyle={{ ...contentPadding, gap: 12 }}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        )}
        <FocusedToast />
      </View>
      <View
        style={{
          gap: 8,
          paddingHorizontal: 16,
          paddingTop: footer ? 10 : 0,
          borderTopWidth: footer ? 1 : 0,
          borderColor: theme.line,
          paddingBottom: (footer ? 10 : 0) + (inTabs ? 0 : bottom),
        }}
      >
        {footer}
      </View>
    </KeyboardAvoidingView>
  );
}

export function Loading(): ReactElement {
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      color={useTheme().accent}
      style={{ flex: 1, minHeight: 120 }}
    />
  );
}
