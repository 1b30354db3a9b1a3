import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { BrandHero } from '../../../components/BrandHero';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useAppMode } from '../../../contexts/AppModeContext';

/** Replaces the provider tabs until the user has a business. It opens the set-up on mounting. */
export function BusinessIntroScreen() {
  const navigation = useNavigation();
  const { setMode } = useAppMode();

  useEffect(() => navigation.navigate('BusinessSetup'), [navigation]);

  return (
    <BrandHero title="Meet families nearby">
      <Text color="textSecondary">
        Tell us about your business, then list your first class or event. It takes a few minutes.
      </Text>
      <Button label="Set up my business" onPress={() => navigation.navigate('BusinessSetup')} />
      <Button label="Browse as a family" variant="secondary" onPress={() => setMode('family')} />
    </BrandHero>
  );
}
