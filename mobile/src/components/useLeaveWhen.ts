import { useEffect, useEffectEvent } from 'react';

import { navigateBack } from './ScreenHeader';

/**
 * Calls `leave` once `isDone` is true. A mutation's callback would navigate before the render
 * that releases the screen's LeaveGuard, which would then ask about changes that are saved.
 */
export function useLeaveWhen(isDone: boolean, leave: () => void = navigateBack): void {
  const leaveScreen = useEffectEvent(leave);
  useEffect(() => {
    if (isDone) {
      leaveScreen();
    }
  }, [isDone]);
}
