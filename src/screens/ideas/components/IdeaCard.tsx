import { useNavigation } from '@react-navigation/native';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { IdeaDetail } from '../../../api';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Photo } from '../../../components/Photo';
import { StatusPill } from '../../../components/StatusPill';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles, radii, spacing } from '../../../theme';
import { getAuthorName } from '../../../utils/posts';

interface IdeaCardProps {
  idea: IdeaDetail;
  style?: StyleProp<ViewStyle>;
}

export const IDEA_CARD_HEIGHT = 224;
const PHOTO_HEIGHT = 104;

export function IdeaCard({ idea, style }: IdeaCardProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const authorName = getAuthorName(idea);
  const photoUrl = idea.thumbnailUrls[0] ?? idea.activity?.photoUrl;

  return (
    <Touchable onPress={() => navigation.navigate('IdeaDetail', { idea })} style={style}>
      <Card padding={spacing.sm} style={styles.card}>
        {photoUrl ? (
          <>
            <Photo url={photoUrl} style={styles.photo} />
            <Text variant="label" numberOfLines={3} style={styles.text}>
              {idea.text}
            </Text>
          </>
        ) : (
          <View style={styles.note}>
            <Icon name="lightbulb-on-outline" color="onPrimaryTint" />
            <Text variant="label" weight="medium" numberOfLines={6}>
              {idea.text}
            </Text>
          </View>
        )}
        {idea.hidden ? (
          <StatusPill
            icon="eye-off-outline"
            label={idea.visibility === 'removed' ? 'Removed' : 'Hidden'}
            tone={idea.visibility === 'removed' ? 'error' : 'warning'}
            style={styles.author}
          />
        ) : (
          <View style={styles.author}>
            <Avatar name={authorName} photoUrl={idea.author?.avatarUrl} size={24} />
            <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.name}>
              {authorName}
            </Text>
          </View>
        )}
      </Card>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flexGrow: 1, minHeight: IDEA_CARD_HEIGHT, gap: spacing.sm },
  photo: { height: PHOTO_HEIGHT },
  text: { paddingHorizontal: spacing.xs },
  note: {
    flexGrow: 1,
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.photo,
    backgroundColor: colors.primaryTint,
  },
  author: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: 'auto',
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.xs,
  },
  name: { flex: 1 },
}));
