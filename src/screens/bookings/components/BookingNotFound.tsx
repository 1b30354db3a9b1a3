import { RemovedState } from '../../../components/RemovedState';
import { Screen } from '../../../components/Screen';

export function BookingNotFound() {
  return (
    <Screen title="Your booking" scrollable>
      <RemovedState
        title="We couldn’t find this booking"
        message="It may belong to another account."
      />
    </Screen>
  );
}
