import type { ReportedContent } from '../../../api';
import { Text } from '../../../components/Text';
import { Stars } from '../../reviews/components/Stars';
import { InsetPanel } from '../components/InsetPanel';
import { formatElapsedTime } from '../timestamps';

interface ReportedTextProps {
  content: ReportedContent;
  numberOfLines?: number;
}

export function ReportedText({ content, numberOfLines }: ReportedTextProps) {
  const { text, rating, editedAt, earlierVersions } = content;

  if (!text) {
    return null;
  }
  return (
    <InsetPanel>
      {rating !== null && <Stars rating={rating} />}
      <Text variant="label" color="textSecondary" numberOfLines={numberOfLines}>
        “{text}”
      </Text>
      {editedAt ? (
        <Text variant="caption" weight="semibold" color="textSecondary">
          Edited {formatElapsedTime(editedAt)}
        </Text>
      ) : null}
      {earlierVersions.map((version, versionIndex) => (
        <Text
          key={versionIndex}
          variant="label"
          color="textSecondary"
          numberOfLines={numberOfLines}
        >
          When reported: “{version.text}”
        </Text>
      ))}
    </InsetPanel>
  );
}
