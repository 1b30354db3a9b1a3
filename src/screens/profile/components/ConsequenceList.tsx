import type { DeletionPreview } from '../../../api';
import { SwitchRow } from '../../../components/form/SwitchRow';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { formatCount } from '../../../utils/text';
import { listConsequences } from '../deletionConsequences';

interface ConsequenceListProps {
  preview: DeletionPreview;
  shouldDeleteReviews: boolean;
  onChange: (shouldDeleteReviews: boolean) => void;
}

export function ConsequenceList({ preview, shouldDeleteReviews, onChange }: ConsequenceListProps) {
  return (
    <ListGroup>
      {preview.reviewCount > 0 && (
        <SwitchRow
          icon="star-outline"
          title={`Also delete my ${formatCount(preview.reviewCount, 'review or tip', 'reviews and tips')}`}
          subtitle="Otherwise they stay, without your name"
          value={shouldDeleteReviews}
          onChange={onChange}
        />
      )}
      {listConsequences(preview).map((consequence) => (
        <ListRow key={consequence.title} {...consequence} />
      ))}
    </ListGroup>
  );
}
