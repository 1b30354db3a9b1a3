import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import type { ModeratedUser, QueueItem } from '../../../api';
import { Avatar } from '../../../components/Avatar';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { radii, spacing } from '../../../theme';
import { formatCount } from '../../../utils/text';
import type { RequestConfirmation } from '../components/useConfirmation';
import { buildSuspensionConfirmation, getCaseTitle } from './caseTexts';
import { ReportedText } from './ReportedText';

interface CaseSheetProps {
  item: QueueItem;
  onConfirm: RequestConfirmation;
  onClose: () => void;
}

/** The whole reported item, each reason, and the actions that do not decide the case. */
export function CaseSheet({ item, onConfirm, onClose }: CaseSheetProps) {
  const { content, reasons } = item;
  const photoUrls = new Set(
    [content, ...content.earlierVersions].flatMap((version) => version.photoUrls),
  );

  return (
    <Sheet visible title={getCaseTitle(item)} onClose={onClose}>
      <View style={styles.content}>
        {content.author && <AuthorRow author={content.author} />}
        <ReportedText content={content} />
        <ListGroup plain title="Why it was reported">
          {reasons.map(({ reason, count }) => (
            <ListRow
              key={reason}
              icon="flag-outline"
              title={reason}
              value={formatCount(count, 'report')}
            />
          ))}
        </ListGroup>
        {[...photoUrls].map((url, photoIndex) => (
          <Image
            key={url}
            source={url}
            accessible
            accessibilityLabel={`Photo ${photoIndex + 1}`}
            contentFit="contain"
            style={styles.photo}
          />
        ))}
        <CaseActions item={item} onConfirm={onConfirm} onClose={onClose} />
      </View>
    </Sheet>
  );
}

function AuthorRow({ author }: { author: ModeratedUser }) {
  return (
    <ListRow
      leading={<Avatar name={author.displayName} photoUrl={author.avatarUrl} />}
      title={author.displayName}
      subtitle={author.isSuspended ? 'Account suspended' : 'Account active'}
    />
  );
}

function CaseActions({ item, onConfirm, onClose }: CaseSheetProps) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { author, activityId, activityTitle } = item.content;

  return (
    <ListGroup plain>
      {activityId && (
        <ListRow
          icon="eye-outline"
          title="View the activity"
          subtitle={activityTitle ?? undefined}
          onPress={() => {
            onClose();
            navigation.navigate('ActivityDetail', { activityId });
          }}
        />
      )}
      {author && !author.isSuspended && item.targetType !== 'user' && (
        <ListRow
          destructive
          icon="account-cancel-outline"
          title={`Suspend ${author.displayName}`}
          disabled={!isOnline}
          onPress={() => {
            onClose();
            onConfirm(buildSuspensionConfirmation(author));
          }}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: radii.photo },
});
