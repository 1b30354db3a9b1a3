import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '../../../components/SectionHeader';
import { useSearchLocation } from '../../../contexts/SearchLocationContext';
import { spacing } from '../../../theme';
import { getPlaceName, isDestination } from '../../../utils/trips';

export function NearbyHeader() {
  const navigation = useNavigation();
  const { location, homeLocation } = useSearchLocation();
  const isElsewhere =
    !location.isDevicePosition && homeLocation && isDestination(location, homeLocation);

  return (
    <View style={styles.header}>
      <SectionHeader
        large
        title={isElsewhere ? `Near ${getPlaceName(location)}` : 'Near you'}
        action={{
          label: 'Map',
          icon: 'map-outline',
          onPress: () => navigation.navigate('Search', { view: 'map' }),
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.sm },
});
