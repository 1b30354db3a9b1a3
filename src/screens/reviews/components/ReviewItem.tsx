import { StyleSheet, View } from 'react-native';

import type { ReviewDetail } from '../../../api';
import { Avatar } from '../../../components/Avatar';
import { PostMenuButton } from '../../../components/posts/PostMenuButton';
import { PostPhotos } from '../../../components/posts/PostPhotos';
import { VisibilityNotice } from '../../../components/posts/VisibilityNotice';
import { StatusPill } from '../../../components/StatusPill';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';
import { formatPostDate, getAuthorName } from '../../../utils/posts';
import { ExpandableText } from '../../activity/components/ExpandableText';
import { Stars } from './Stars';

interface ReviewItemProps {
  review: ReviewDetail;
  /** One photo beside the text, instead of all of them below it. */
  compact?: boolean;
}

export function ReviewItem({ review, compact }: ReviewItemProps) {
  const authorName = getAuthorName(review);

  return (
    <View style={styles.item}>
      <View style={styles.header}>
        <Avatar name={authorName} photoUrl={review.author?.avatarUrl} size={32} />
        <View style={styles.author}>
          <Text variant="label" weight="semibold" numberOfLines={1}>
            {authorName}
          </Text>
          <ReviewFacts review={review} />
        </View>
        <PostMenuButton post={review} />
      </View>
      <ReviewBody review={review} compact={compact} />
    </View>
  );
}

export function ReviewFacts({ review }: { review: ReviewDetail }) {
  return (
    <View style={styles.facts}>
      {review.rating === null ? (
        <StatusPill label="Tip" tone="info" icon="lightbulb-outline" />
      ) : (
        <Stars rating={review.rating} />
      )}
      <Text variant="caption" color="textMuted">
        {formatPostDate(review)}
      </Text>
      {review.attended && <StatusPill label="Attended" tone="success" icon="check" />}
    </View>
  );
}

export function ReviewBody({ review, compact }: ReviewItemProps) {
  return (
    <View style={styles.item}>
      <View style={compact ? styles.compactBody : styles.item}>
        <View style={compact && styles.compactText}>
          {/* The key resets the expansion when a list recycles the row. */}
          <ExpandableText key={review.id} text={review.text} />
        </View>
        <PostPhotos post={review} maxCount={compact ? 1 : undefined} />
      </View>
      <VisibilityNotice post={review} />
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  author: { flex: 1, gap: 2 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  compactBody: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  compactText: { flex: 1 },
});
