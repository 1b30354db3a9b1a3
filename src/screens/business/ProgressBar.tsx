import { View } from 'react-native';

import { createStyles, radii } from '../../theme';

interface ProgressBarProps {
  value: number;
  max: number;
}

/** Decorative: the text beside it must state `value` and `max`. */
export function ProgressBar({ value, max }: ProgressBarProps) {
  const styles = useStyles();

  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${(100 * value) / max}%` }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { height: 4, borderRadius: radii.pill, backgroundColor: colors.divider },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.primary },
}));
