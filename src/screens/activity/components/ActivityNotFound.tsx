import { RemovedState } from '../../../components/RemovedState';
import { Screen } from '../../../components/Screen';

export function ActivityNotFound() {
  return (
    <Screen title="Activity" scrollable>
      <RemovedState
        title="This activity is no longer listed"
        message="It may have ended or been taken down."
      />
    </Screen>
  );
}
