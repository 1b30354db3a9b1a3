import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { BrandHero } from '../../components/BrandHero';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useOptionalSearchLocation } from '../../contexts/SearchLocationContext';
import { useLocateDevice } from '../../hooks/useDeviceLocation';
import { spacing } from '../../theme';

export function FirstLaunchScreen() {
  const navigation = useNavigation();
  const { setLocation } = useOptionalSearchLocation();
  const { locate, isLocating } = useLocateDevice(setLocation);

  return (
    <BrandHero title="Find fun close to home">
      <Text color="textSecondary" style={styles.message}>
        Tell us where you are and we’ll show classes, parks and days out nearby. Other families
        never see your location.
      </Text>
      <Button
        label="Use my location"
        icon="crosshairs-gps"
        loading={isLocating}
        onPress={() => locate((failure) => navigation.navigate('LocationEntry', { failure }))}
      />
      <Button
        label="Enter a ZIP code or city"
        variant="secondary"
        onPress={() => navigation.navigate('LocationEntry')}
      />
    </BrandHero>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: spacing.sm },
});
