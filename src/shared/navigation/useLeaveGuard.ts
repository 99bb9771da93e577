import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useStackNavigation } from './useStackNavigation';

export interface LeaveGuard {
  /** True while a navigation waits for the user's answer. */
  isConfirming: boolean;
  confirmLeave(): void;
  cancelLeave(): void;
  /** Lets the next navigation pass, for example after a save. */
  allowLeave(): void;
}

/** Holds back every navigation that would remove the screen while `isActive` is true. */
export function useLeaveGuard(isActive: boolean): LeaveGuard {
  const navigation = useStackNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(
    null,
  );
  const isLeaveAllowed = useRef(false);

  usePreventRemove(isActive, ({ data: { action } }) => {
    if (isLeaveAllowed.current) {
      navigation.dispatch(action);
    } else {
      setPendingAction(action);
    }
  });

  return {
    isConfirming: pendingAction !== null,
    confirmLeave: () => {
      setPendingAction(null);
      if (pendingAction) {
        navigation.dispatch(pendingAction);
      }
    },
    cancelLeave: () => setPendingAction(null),
    allowLeave: () => {
      isLeaveAllowed.current = true;
    },
  };
}
