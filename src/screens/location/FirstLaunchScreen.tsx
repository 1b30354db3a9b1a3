import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { BrandHero } from '../../components/BrandHero';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useAppMode } from '../../contexts/AppModeContext';
import { useAuth } from '../../contexts/AuthContext';
import { useOptionalSearchLocation } from '../../contexts/SearchLocationContext';
import { useLocateDevice } from '../../hooks/useDeviceLocation';
import { useOwnProvider } from '../../hooks/useOwnProvider';
import { spacing } from '../../theme';

export function FirstLaunchScreen() {
  const navigation = useNavigation();
  const { setLocation } = useOptionalSearchLocation();
  const { locate, isLocating } = useLocateDevice(setLocation);
  const { isSignedIn } = useAuth();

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
      {isSignedIn && <ProviderModeButton />}
    </BrandHero>
  );
}

/** Profile, which has the usual switch, is out of reach until a location is saved. */
function ProviderModeButton() {
  const { setMode } = useAppMode();
  const provider = useOwnProvider().data;

  return provider ? (
    <Button label="Back to provider view" variant="link" onPress={() => setMode('provider')} />
  ) : null;
}

const styles = StyleSheet.create({
  message: { marginBottom: spacing.sm },
});
