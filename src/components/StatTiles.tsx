import { View } from 'react-native';

import { createStyles, radii, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Stat {
  label: string;
  value: string;
  icon?: IconName;
  onPress?: () => void;
}

interface StatTilesProps {
  stats: Stat[];
  /** Sets short figures, such as "64", in the display face. */
  large?: boolean;
}

export function StatTiles({ stats, large }: StatTilesProps) {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      {stats.map(({ label, value, icon, onPress }) => {
        const tileProps = {
          accessible: true,
          'aria-label': `${label}: ${value}`,
          style: styles.tile,
        };
        const content = (
          <>
            {icon && <Icon name={icon} size={22} color="primary" />}
            <Text
              variant={large ? 'heading' : 'label'}
              weight={large ? undefined : 'semibold'}
              align="center"
              maxFontSizeMultiplier={1.5}
            >
              {value}
            </Text>
            <Text variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={1.5}>
              {label}
            </Text>
          </>
        );
        return onPress ? (
          <Touchable key={label} onPress={onPress} {...tileProps}>
            {content}
          </Touchable>
        ) : (
          <View key={label} {...tileProps}>
            {content}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.tile,
    backgroundColor: colors.card,
  },
}));
