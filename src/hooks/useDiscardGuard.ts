import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useCallback, useRef, useState } from 'react';

export interface DiscardGuard {
  isConfirming: boolean;
  keepEditing: () => void;
  /** Continues the navigation that was intercepted. */
  discard: () => void;
  /** Lets the screen close without a confirmation, such as after a save. */
  release: () => void;
}

/** Intercepts the close button, Android's back action and the back swipe while `isDirty`. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isReleasedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isReleasedRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  const release = useCallback(() => {
    isReleasedRef.current = true;
  }, []);

  return {
    isConfirming: blockedAction !== null,
    keepEditing: () => setBlockedAction(null),
    discard() {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    release,
  };
}
