import { StyleSheet, View } from 'react-native';

import { avatarColors, radii } from '../theme';
import { Photo } from './Photo';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  photoUrl?: string | null;
  size?: number;
}

export function Avatar({ name, photoUrl, size = 44 }: AvatarProps) {
  const dimensions = { width: size, height: size };

  if (photoUrl) {
    return <Photo url={photoUrl} style={[styles.photo, dimensions]} />;
  }

  const [initial = ''] = name.trim();
  const { foreground, background } = getAvatarColors(name);
  return (
    <View aria-hidden style={[styles.circle, dimensions, { backgroundColor: background }]}>
      <Text
        weight="semibold"
        allowFontScaling={false}
        style={{ color: foreground, fontSize: size * 0.4, lineHeight: size * 0.6 }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

function getAvatarColors(name: string): (typeof avatarColors)[number] {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return avatarColors[checksum % avatarColors.length] ?? avatarColors[0];
}

const styles = StyleSheet.create({
  photo: { borderRadius: radii.pill },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
