import type { ReportedContent } from '../../../api';
import { Text } from '../../../components/Text';
import { Stars } from '../../reviews/components/Stars';
import { InsetPanel } from '../components/InsetPanel';
import { formatElapsedTime } from '../timestamps';

interface ReportedTextProps {
  content: ReportedContent;
  numberOfLines?: number;
}

/** The text as it was reported, if its author has edited it since, and then the current text. */
export function ReportedText({ content, numberOfLines }: ReportedTextProps) {
  const { text, rating, editedAt, earlierVersions } = content;

  return (
    <>
      {earlierVersions.map((version, versionIndex) => (
        <Quotation
          key={versionIndex}
          caption="When reported"
          text={version.text}
          numberOfLines={numberOfLines}
        />
      ))}
      <Quotation
        caption={editedAt ? `Edited ${formatElapsedTime(editedAt)}` : undefined}
        text={text}
        rating={rating}
        numberOfLines={numberOfLines}
      />
    </>
  );
}

interface QuotationProps {
  text: string;
  caption?: string;
  rating?: number | null;
  numberOfLines?: number;
}

function Quotation({ text, caption, rating, numberOfLines }: QuotationProps) {
  if (!text) {
    return null;
  }
  return (
    <InsetPanel>
      {caption ? (
        <Text variant="caption" weight="semibold">
          {caption}
        </Text>
      ) : null}
      {rating ? <Stars rating={rating} /> : null}
      <Text variant="label" color="textSecondary" numberOfLines={numberOfLines}>
        “{text}”
      </Text>
    </InsetPanel>
  );
}
