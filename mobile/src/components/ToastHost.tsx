import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { dismissToast, useToastStore } from '@/stores/toastStore';

import { Card } from './Card';
import { IconTile } from './IconTile';
import { SlideIn } from './SlideIn';
import { Text } from './Text';

const TOAST_KINDS = {
  success: { tone: 'primary', icon: 'check', durationMs: 2500 },
  info: { tone: 'info', icon: 'circle-info', durationMs: 6000 },
  error: { tone: 'danger', icon: 'triangle-exclamation', durationMs: 6000 },
} as const;

/** Draws the current toast over its parent. Touches pass through, so it never blocks a header. */
export function ToastHost(): ReactNode {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, TOAST_KINDS[toast.kind].durationMs);
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) {
    return null;
  }
  const { tone, icon } = TOAST_KINDS[toast.kind];
  return (
    <View className="absolute inset-x-4" style={{ top: insets.top + 8, pointerEvents: 'none' }}>
      <SlideIn key={toast.message} distance={-80}>
        <Card appearance="outline" tone={tone} className="flex-row items-center gap-3 p-2.5">
          <IconTile icon={icon} tone={tone} size={36} />
          <Text variant="label" className="flex-1">
            {toast.message}
          </Text>
        </Card>
      </SlideIn>
    </View>
  );
}
