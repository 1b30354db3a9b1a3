import type { ReportedContent } from '../../../api';
import { Text } from '../../../components/Text';
import { joinDetails } from '../../../utils/text';
import { InsetPanel } from '../components/InsetPanel';
import { formatElapsedTime } from '../timestamps';

interface ReportedTextProps {
  content: ReportedContent;
  numberOfLines?: number;
}

export function ReportedText({ content, numberOfLines }: ReportedTextProps) {
  const { text, rating, editedAt } = content;
  const caption = joinDetails(
    rating !== null && `Rated ${rating} of 5`,
    editedAt && `Edited ${formatElapsedTime(editedAt)}`,
  );

  if (!text) {
    return null;
  }
  return (
    <InsetPanel>
      <Text variant="label" color="textSecondary" numberOfLines={numberOfLines}>
        “{text}”
      </Text>
      {caption ? (
        <Text variant="caption" weight="semibold" color="textSecondary">
          {caption}
        </Text>
      ) : null}
    </InsetPanel>
  );
}
