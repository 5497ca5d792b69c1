import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

/** The label above a form control, and its hint or error below. */
export function FieldFrame({
  label,
  hint,
  error,
  children,
}: PropsWithChildren<FieldFrameProps>): ReactNode {
  useAnnouncement(error ? `${label}: ${error}` : null);
  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      {children}
      {error && (
        <Text role="alert" variant="small" color="danger-text">
          {error}
        </Text>
      )}
      {hint && !error && (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}
