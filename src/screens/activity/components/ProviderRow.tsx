import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { ProviderProfile } from '../../../api';
import { Avatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { ListSkeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { spacing } from '../../../theme';

interface ProviderRowProps {
  provider: ProviderProfile | undefined;
  isLoading: boolean;
}

export function ProviderRow({ provider, isLoading }: ProviderRowProps) {
  const navigation = useNavigation();

  if (!provider) {
    return isLoading ? <ListSkeleton rowCount={1} /> : null;
  }
  const subtitle = provider.verified ? 'Verified provider' : 'See all their activities';
  return (
    <Touchable
      aria-label={`${provider.name}, ${subtitle}`}
      onPress={() => navigation.navigate('Provider', { providerId: provider.id })}
      style={styles.row}
    >
      <Avatar name={provider.name} size={48} />
      <View style={styles.texts}>
        <Text weight="semibold" numberOfLines={3}>
          {provider.name}
        </Text>
        <View style={styles.subtitleRow}>
          {provider.verified && <Icon name="check-decagram" size={16} color="primary" />}
          <Text variant="caption" color="textMuted" style={styles.subtitle}>
            {subtitle}
          </Text>
        </View>
      </View>
      <Icon name="chevron-right" size={20} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  subtitleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  subtitle: { flexShrink: 1 },
});
