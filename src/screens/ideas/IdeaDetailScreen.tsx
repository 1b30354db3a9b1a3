import { StyleSheet, View } from 'react-native';

import type { ActivityCard } from '../../api';
import { ActivityRow } from '../../components/activity/ActivityRow';
import { describeActivity } from '../../components/activity/describeActivity';
import { SaveButton } from '../../components/activity/SaveButton';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { SubmitButton } from '../../components/form/SubmitButton';
import { PostMenuButton } from '../../components/posts/PostMenuButton';
import { PostPhotos } from '../../components/posts/PostPhotos';
import { VisibilityNotice } from '../../components/posts/VisibilityNotice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAuth } from '../../contexts/AuthContext';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useIdea } from '../../hooks/useIdeas';
import { useOpenActivity } from '../../hooks/useOpenActivity';
import { useOpenConversation } from '../../hooks/useOpenConversation';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { formatPostDate, getAuthorName } from '../../utils/posts';
import { joinDetails } from '../../utils/text';

export function IdeaDetailScreen({ route }: RootScreenProps<'IdeaDetail'>) {
  const idea = useIdea(route.params.idea);
  const { userId } = useAuth();
  const closeScreen = useCloseScreen();
  const openConversation = useOpenConversation();
  const { author } = idea;
  const audience = idea.audience === 'nearby' ? idea.cityLabel : 'Shared with plan members';

  return (
    <Screen
      scrollable
      title="Idea"
      actions={<PostMenuButton raised post={idea} onRemoved={closeScreen} />}
      footer={
        author &&
        author.id !== userId && (
          <SubmitButton
            icon="message-outline"
            label={`Message ${author.displayName}`}
            onPress={() => openConversation(author.id)}
          />
        )
      }
    >
      <VisibilityNotice post={idea} />
      <View style={styles.author}>
        <Avatar name={getAuthorName(idea)} photoUrl={author?.avatarUrl} />
        <View style={styles.names}>
          <Text weight="semibold">{getAuthorName(idea)}</Text>
          <Text variant="caption" color="textMuted">
            {joinDetails(audience, formatPostDate(idea))}
          </Text>
        </View>
      </View>
      <Text selectable>{idea.text}</Text>
      <PostPhotos hasCover post={idea} />
      {idea.activity && <LinkedActivity activity={idea.activity} />}
    </Screen>
  );
}

function LinkedActivity({ activity }: { activity: ActivityCard }) {
  const openActivity = useOpenActivity();
  const { ages, price, distance } = describeActivity(activity);

  return (
    <Card padding={spacing.md}>
      <ActivityRow
        title={activity.title}
        photoUrl={activity.photoUrl}
        subtitle={joinDetails(price, distance)}
        caption={ages}
        trailing={<SaveButton activity={activity} />}
        onPress={() => openActivity(activity)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  author: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1 },
});
