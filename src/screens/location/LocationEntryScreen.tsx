import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useOptionalSearchLocation } from '../../contexts/SearchLocationContext';
import type { RootScreenProps } from '../../navigation/types';
import { stateImages } from '../../theme';
import { LocationForm } from './components/LocationForm';

/** The first launch's alternative to the phone's position. */
export function LocationEntryScreen({ route }: RootScreenProps<'LocationEntry'>) {
  const { setLocation } = useOptionalSearchLocation();

  return (
    <Screen title="Location" scrollable>
      <LocationForm autoFocus initialFailure={route.params?.failure} onSelect={setLocation} />
      <EmptyState
        compact
        image={stateImages.location}
        title="Start anywhere"
        message="You can change it at any time."
      />
    </Screen>
  );
}
