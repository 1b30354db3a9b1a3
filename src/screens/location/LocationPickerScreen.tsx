import { Screen } from '../../components/Screen';
import { type SearchLocation, useSearchLocation } from '../../contexts/SearchLocationContext';
import type { RootScreenProps } from '../../navigation/types';
import { CurrentLocationCard } from './components/CurrentLocationCard';
import { LocationForm } from './components/LocationForm';
import { LocationSettings } from './components/LocationSettings';
import { RecentLocations } from './components/RecentLocations';

export function LocationPickerScreen({ navigation }: RootScreenProps<'LocationPicker'>) {
  const { setLocation } = useSearchLocation();

  function selectLocation(location: SearchLocation) {
    setLocation(location);
    navigation.goBack();
  }

  return (
    <Screen title="Location" backButton="close" scrollable>
      <LocationForm onSelect={selectLocation} />
      <CurrentLocationCard />
      <LocationSettings onSelect={selectLocation} />
      <RecentLocations onSelect={selectLocation} />
    </Screen>
  );
}
