import { RemovedState } from '../../components/RemovedState';
import { Screen } from '../../components/Screen';

export function UnknownLinkScreen() {
  return (
    <Screen title="Link" scrollable>
      <RemovedState
        title="This link isn’t available"
        message="Part of it may be missing, or it may need a newer version of Puddlehop."
      />
    </Screen>
  );
}
