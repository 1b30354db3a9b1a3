import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '../components/ConfirmDialog';

/** Asks before the screen closes while `hasEdits` is true. Render the returned dialog. */
export function useDiscardGuard(hasEdits: boolean): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasEdits, ({ data }) => setBlockedAction(data.action));

  function discardEdits() {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmDialog
      visible={blockedAction !== null}
      title="Discard your changes?"
      message="What you’ve entered hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      destructive
      onConfirm={discardEdits}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
