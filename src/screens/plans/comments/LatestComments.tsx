import { useNavigation } from '@react-navigation/native';

import type { PlanDetail } from '../../../api';
import { Text } from '../../../components/Text';
import { formatNumber } from '../../../utils/text';
import { Section } from '../../activity/components/Section';
import { CommentRow } from './CommentRow';

interface LatestCommentsProps {
  plan: PlanDetail;
}

export function LatestComments({ plan }: LatestCommentsProps) {
  const { id: planId, latestComments, commentCount } = plan;
  const navigation = useNavigation();
  const seeAllAction = {
    label: `See all ${formatNumber(commentCount)}`,
    accessibilityLabel: `See all ${formatNumber(commentCount)} comments`,
    onPress: () => navigation.navigate('PlanComments', { planId }),
  };

  return (
    <Section
      title="Comments"
      action={commentCount > latestComments.length ? seeAllAction : undefined}
    >
      {latestComments.map((comment) => (
        <CommentRow key={comment.id} planId={planId} comment={comment} />
      ))}
      {commentCount === 0 && (
        <Text variant="label" color="textSecondary">
          No comments yet. Say what works for you.
        </Text>
      )}
    </Section>
  );
}
