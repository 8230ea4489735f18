// Intercepts leaving a screen whose form holds unsaved input.
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

export interface UnsavedChangesGuard {
  /** True while the user is asked whether to discard the input. */
  isPrompting: boolean;
  discardChanges: () => void;
  keepEditing: () => void;
  /** Call after a successful save, before navigating away. */
  allowLeaving: () => void;
}

export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): UnsavedChangesGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowedRef.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  return {
    isPrompting: blockedAction !== null,
    discardChanges: () => {
      setBlockedAction(null);
      if (blockedAction) {
        navigation.dispatch(blockedAction);
      }
    },
    keepEditing: () => setBlockedAction(null),
    allowLeaving: () => {
      isLeavingAllowedRef.current = true;
    },
  };
}
