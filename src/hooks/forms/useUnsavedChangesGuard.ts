import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useNavigation } from 'expo-router';
import { useRef, useState } from 'react';

export interface UnsavedChangesGuard {
  isPromptOpen: boolean;
  discardChanges: () => void;
  keepEditing: () => void;
  /** Disables the guard; call it before navigating away after a successful save. */
  allowLeaving: () => void;
}

/** Intercepts every way of leaving the screen while `hasUnsavedChanges` is true. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): UnsavedChangesGuard {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  return {
    isPromptOpen: blockedAction !== null,
    discardChanges: () => {
      setBlockedAction(null);
      if (blockedAction) {
        navigation.dispatch(blockedAction);
      }
    },
    keepEditing: () => setBlockedAction(null),
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
  };
}
