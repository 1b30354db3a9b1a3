import { StyleSheet, View } from 'react-native';

import type { PublicUser } from '../../api';
import { Avatar } from '../../components/Avatar';
import { type ColorName, radii, useTheme } from '../../theme';

interface AvatarStackProps {
  users: PublicUser[];
  size: number;
  /** The colour behind the stack, which separates the avatars. */
  surfaceColor: ColorName;
}

const MAX_AVATAR_COUNT = 4;

/** The first few users as overlapping avatars; adjacent text gives their count or names. */
export function AvatarStack({ users, size, surfaceColor }: AvatarStackProps) {
  const borderColor = useTheme().colors[surfaceColor];

  return (
    <View aria-hidden style={styles.stack}>
      {users.slice(0, MAX_AVATAR_COUNT).map((user, userIndex) => (
        <View
          key={user.id}
          style={[styles.ring, { borderColor, marginLeft: userIndex > 0 ? -size / 4 : 0 }]}
        >
          <Avatar name={user.displayName} photoUrl={user.avatarUrl} size={size} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'row' },
  ring: { borderWidth: 2, borderRadius: radii.pill },
});
