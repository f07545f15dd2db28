import { HeaderHeightContext } from '@react-navigation/elements';
import { useIsFocused } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode } from 'react';
import {
  ActivityIndicator,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '../messages';
import { common, usePaint } from './paint';
import { Text } from './Text';
import { useTheme } from './theme';
import { ToastSlot } from './toast';

/** Leaves room for the last row to scroll clear of a toast. */
export const contentPadding = { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 72 };

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingHorizontal: 20, flexDirection: 'row', alignItems: 'center' },
  withButton: { paddingHorizontal: 6 },
  content: { ...contentPadding, gap: 12 },
  footer: { gap: 8, paddingHorizontal: 16, paddingVertical: 10, borderTopWidth: 1 },
  loading: { flex: 1, minHeight: 120 },
});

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

function Body({ children, footer, fixed = false }: Props): ReactElement {
  const { edge } = usePaint();
  return (
    <>
      <View style={common.fill}>
        {fixed ? (
          children
        ) : (
          <ScrollView
            tabIndex={0}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        )}
        <FocusedToast />
      </View>
      {footer ? <View style={[styles.footer, edge.line]}>{footer}</View> : null}
    </>
  );
}

/** A screen that opens over the tabs, under the navigator's header. */
export function Screen(props: Props): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={useContext(HeaderHeightContext)}
      style={[common.fill, { marginBottom: bottom }]}
    >
      <Body {...props} />
    </KeyboardAvoidingView>
  );
}

/** A title, or a control in its place. */
export function Header({
  start,
  children,
}: {
  start?: ReactNode;
  children: ReactNode;
}): ReactElement {
  const { top } = useSafeAreaInsets();
  const { ground } = usePaint();
  return (
    <View style={[ground.ground, { paddingTop: top }]}>
      <View style={[styles.header, start ? styles.withButton : null]}>
        {start}
        <View style={common.fill}>
          {typeof children === 'string' ? (
            <Text variant="header" role="heading">
              {children}
            </Text>
          ) : (
            children
          )}
        </View>
      </View>
    </View>
  );
}

export function TabScreen({ header, ...props }: Props & { header: ReactNode }): ReactElement {
  return (
    <>
      <Header>{header}</Header>
      <Body {...props} />
    </>
  );
}

export function Loading(): ReactElement {
  return (
    <ActivityIndicator aria-label={t('loading')} color={useTheme().accent} style={styles.loading} />
  );
}
