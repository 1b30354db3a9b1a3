import { StyleSheet, View } from 'react-native';

import { radii, type Tone, toneColors, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = 'neutral', size = 40 }: IconCircleProps) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];

  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
