import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { UserProfile } from '../../../api';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { IconCircle } from '../../../components/IconCircle';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsNarrowForText } from '../../../hooks/useIsNarrowForText';
import { spacing } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { formatBirthDate } from '../birthDates';
import { DueDateField } from './DueDateField';

interface FamilyCardProps {
  user: UserProfile;
}

interface FamilyTileProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  onPress: () => void;
}

const PICTURE_SIZE = 48;

export function FamilyCard({ user: { children, dueDate } }: FamilyCardProps) {
  const navigation = useNavigation();
  const [isEditingDueDate, setIsEditingDueDate] = useState(false);

  return (
    <Card padding={spacing.sm} style={styles.card}>
      {children.map((child) => (
        <FamilyTile
          key={child.id}
          title={child.nickname}
          subtitle={formatBirthDate(child)}
          onPress={() => navigation.navigate('ChildEditor', { child })}
        >
          <Avatar name={child.nickname} size={PICTURE_SIZE} />
        </FamilyTile>
      ))}
      {children.length === 0 && (
        <FamilyTile
          title="Children"
          subtitle="Add their ages"
          onPress={() => navigation.navigate('ChildEditor')}
        >
          <IconCircle icon="human-child" tone="info" size={PICTURE_SIZE} />
        </FamilyTile>
      )}
      <FamilyTile
        title={dueDate ? 'Baby' : 'Due date'}
        subtitle={dueDate ? `Due ${formatDate(dueDate, 'MMM d')}` : 'Optional'}
        onPress={() => setIsEditingDueDate(true)}
      >
        <IconCircle icon={dueDate ? 'human-pregnant' : 'plus'} tone="info" size={PICTURE_SIZE} />
      </FamilyTile>
      <Sheet
        visible={isEditingDueDate}
        title="My family"
        onClose={() => setIsEditingDueDate(false)}
      >
        <DueDateField />
      </Sheet>
    </Card>
  );
}

function FamilyTile({ title, subtitle, onPress, children }: FamilyTileProps) {
  const isFullWidth = useIsNarrowForText();

  return (
    <Touchable
      aria-label={`${title}, ${subtitle}`}
      onPress={onPress}
      style={[styles.tile, isFullWidth && styles.fullWidthTile]}
    >
      {children}
      <View style={styles.texts}>
        <Text variant="label" weight="semibold" align="center" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {subtitle}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  tile: {
    width: '33%',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  fullWidthTile: { width: '100%' },
  texts: { alignSelf: 'stretch' },
});
