import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { ConfirmSheet } from './confirm-sheet';

interface UnsavedChangesGuardProps {
  hasUnsavedChanges: boolean;
  /** Set after a save: the guard lifts and the screen closes. */
  isSaved: boolean;
}

/** Asks before Back, a swipe or Android's back button leaves a changed form. */
export function UnsavedChangesGuard({ hasUnsavedChanges, isSaved }: UnsavedChangesGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasUnsavedChanges && !isSaved, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <ConfirmSheet
      isOpen={blockedAction !== undefined}
      title="Discard your changes?"
      message="They haven’t been saved yet."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
