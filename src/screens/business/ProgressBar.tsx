import { View } from 'react-native';

import { createStyles, radii } from '../../theme';

interface ProgressBarProps {
  value: number;
  max: number;
  thick?: boolean;
}

/** Decorative: the text beside it must state `value` and `max`. */
export function ProgressBar({ value, max, thick }: ProgressBarProps) {
  const styles = useStyles();

  return (
    <View style={[styles.track, thick && styles.thickTrack]}>
      <View style={[styles.fill, { width: `${(100 * value) / Math.max(max, 1)}%` }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { height: 4, borderRadius: radii.pill, backgroundColor: colors.divider },
  thickTrack: { height: 8 },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.primary },
}));
