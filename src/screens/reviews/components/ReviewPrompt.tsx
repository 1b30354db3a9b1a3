import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useReviewPrompts } from '../../../hooks/useReviews';
import { spacing } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { getVenueDate } from '../../../utils/venueTime';
import { RatingInput } from './RatingInput';

interface ReviewPromptProps {
  activityId: string;
  question: string;
  attendedAt: string;
}

export function formatVisitDate(attendedAt: string): string {
  return `Visited ${formatDate(getVenueDate(attendedAt), 'MMM d')}`;
}

/** Stars that open the composer with the pressed rating. */
export function ReviewPrompt({ activityId, question, attendedAt }: ReviewPromptProps) {
  const navigation = useNavigation();

  return (
    <Card>
      <Text role="heading" variant="subheading" align="center">
        {question}
      </Text>
      <Text variant="caption" color="textMuted" align="center" style={styles.date}>
        {formatVisitDate(attendedAt)}
      </Text>
      <RatingInput
        value={null}
        onChange={(rating) => navigation.navigate('ReviewComposer', { activityId, rating })}
      />
    </Card>
  );
}

/** The prompt for the latest unreviewed visit, if there is one. */
export function LatestReviewPrompt() {
  const prompt = useReviewPrompts().data?.items[0];

  return prompt ? <ReviewPrompt {...prompt} question={`How was ${prompt.title}?`} /> : null;
}

const styles = StyleSheet.create({
  date: { marginBottom: spacing.md },
});
