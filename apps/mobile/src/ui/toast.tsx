import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { BehaviorSubject } from 'rxjs';

import { t } from '../messages';
import { Button, IconButton } from './Button';
import { Text } from './Text';
import { useTheme } from './theme';
import { useObserved } from './useObserved';

interface Toast {
  text: string;
  failed?: boolean;
  undo?: () => unknown;
}

const SHOWN_MS = 8000;
const shown = new BehaviorSubject<Toast | null>(null);
let timer: ReturnType<typeof setTimeout> | undefined;

/** A failure stays until it is closed, or something else is said. Null clears it. */
export function toast(next: Toast | null): void {
  clearTimeout(timer);
  shown.next(next);
  if (!next) return;
  AccessibilityInfo.announceForAccessibility(next.text);
  if (!next.failed) timer = setTimeout(() => shown.next(null), SHOWN_MS);
}

export function showFailure(text: string): void {
  toast({ text, failed: true });
}

export function clearFailure(): void {
  if (shown.value?.failed) toast(null);
}

/** Lies over the foot of a screen's content, and so never over its buttons or the tabs. */
export function ToastSlot(): ReactElement | null {
  const theme = useTheme();
  const current = useObserved(shown);
  if (!current) return null;
  const { text, failed, undo } = current;
  return (
    <View
      role="alert"
      style={{
        position: 'absolute',
        start: 12,
        end: 12,
        bottom: 8,
        flexDirection: 'row',
        alignItems: 'center',
        paddingStart: 16,
        paddingVertical: 4,
        borderRadius: 14,
        borderWidth: 1,
        borderColor: failed ? theme.danger : theme.accent,
        backgroundColor: failed ? theme.dangerTint : theme.tint,
        boxShadow: '0 4px 14px #060A1840',
      }}
    >
      <Text grow>{text}</Text>
      {undo ? (
        <View>
          <Button tone="plain" label={t('undo')} onPress={undo} />
        </View>
      ) : null}
      <IconButton label={t('close')} icon="close" color="muted" onPress={() => toast(null)} />
    </View>
  );
}
