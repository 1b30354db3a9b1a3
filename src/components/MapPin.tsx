import { View } from 'react-native';

import { createStyles, radii } from '../theme';
import { Icon } from './Icon';

/** The marker for a single address or the search centre. */
export function MapPin() {
  const styles = useStyles();

  return (
    <View style={styles.pin}>
      <Icon name="map-marker-outline" size={20} color="onPrimary" />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pin: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
