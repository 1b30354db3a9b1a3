import { StyleSheet, View } from 'react-native';

import type { PlanCommentDetail } from '../../../api';
import { Avatar } from '../../../components/Avatar';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';
import { formatCommentTime } from '../describePlan';
import { CommentMenu } from './CommentMenu';

interface CommentRowProps {
  planId: string;
  comment: PlanCommentDetail;
}

export function CommentRow({ planId, comment }: CommentRowProps) {
  const { author, text, createdAt } = comment;

  return (
    <View style={styles.row}>
      <Avatar name={author.displayName} photoUrl={author.avatarUrl} size={36} />
      <View accessible style={styles.texts}>
        <View style={styles.byline}>
          <Text variant="label" weight="semibold">
            {author.displayName}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatCommentTime(createdAt)}
          </Text>
        </View>
        <Text variant="label" color="textSecondary" selectable>
          {text}
        </Text>
      </View>
      {/* The key keeps a recycled row's open dialog from deleting another comment. */}
      <CommentMenu key={comment.id} planId={planId} comment={comment} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
  byline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
});
