import { ActivityIndicator, View } from 'react-native';

import type { ResultCount } from '../../../api';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { createStyles, radii, useTheme } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { formatCappedNumber } from '../filterLabels';

interface MapControlsProps {
  resultCount: ResultCount | undefined;
  /** True while the map waits for its first markers. */
  isLoading: boolean;
  onShowList: () => void;
  onRecenter: () => void;
}

export function MapControls({ resultCount, isLoading, onShowList, onRecenter }: MapControlsProps) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={styles.row}>
      <Button
        compact
        variant="secondary"
        icon="format-list-bulleted"
        label={joinDetails('List', resultCount && formatCappedNumber(resultCount))}
        onPress={onShowList}
        style={styles.control}
      />
      {isLoading && <ActivityIndicator aria-label="Loading" color={colors.primary} />}
      <IconButton
        icon="crosshairs-gps"
        label="Recenter map"
        variant="outlined"
        onPress={onRecenter}
        style={styles.control}
      />
    </View>
  );
}

const useStyles = createStyles(({ shadow }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  control: { borderRadius: radii.pill, boxShadow: shadow },
}));
