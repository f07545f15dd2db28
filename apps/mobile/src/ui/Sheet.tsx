import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '../messages';
import { IconButton } from './Button';
import { flowProps } from './flow';
import { Text } from './Text';
import { COLUMN_WIDTH, useTheme } from './theme';

/** A dialog at the bottom of the screen, in thumb reach. It is open while it is mounted. */
export function Sheet({
  title,
  onClose,
  children,
}: {
  title: string;
  onClose: () => void;
  children: ReactNode;
}): ReactElement {
  const { bottom, top } = useSafeAreaInsets();
  const flow = flowProps();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={{
          flex: 1,
          justifyContent: 'flex-end',
          paddingTop: top + 32,
          backgroundColor: '#060A18A6',
        }}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          {...flow}
          style={[
            flow.style,
            {
              width: '100%',
              maxWidth: COLUMN_WIDTH,
              flexShrink: 1,
              alignSelf: 'center',
              borderTopLeftRadius: 24,
              borderTopRightRadius: 24,
              backgroundColor: useTheme().card,
            },
          ]}
        >
          <View
            style={{
              flexDirection: 'row',
              alignItems: 'center',
              paddingStart: 20,
              paddingEnd: 8,
              paddingTop: 12,
            }}
          >
            <Text variant="title" role="heading" grow>
              {title}
            </Text>
            <IconButton label={t('close')} icon="close" color="muted" onPress={onClose} />
          </View>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{
              padding: 20,
              paddingTop: 8,
              paddingBottom: 20 + bottom,
              gap: 12,
            }}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
