import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 300;

/** For controls that appear where another was just pressed: ignores a double tap's second tap. */
export function DoubleTapGuard({ children }: PropsWithChildren): ReactNode {
  const [isBlocking, setIsBlocking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View className="gap-3" style={{ pointerEvents: isBlocking ? 'none' : 'auto' }}>
      {children}
    </View>
  );
}
