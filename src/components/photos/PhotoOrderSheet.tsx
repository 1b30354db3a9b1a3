import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';

interface PhotoOrderSheetProps {
  photoIndex: number;
  photoCount: number;
  hasCover: boolean;
  onMove: (targetIndex: number) => void;
  onClose: () => void;
}

/** Open while mounted. */
export function PhotoOrderSheet({
  photoIndex,
  photoCount,
  hasCover,
  onMove,
  onClose,
}: PhotoOrderSheetProps) {
  return (
    <Sheet visible title={`Photo ${photoIndex + 1} of ${photoCount}`} onClose={onClose}>
      <ListGroup plain>
        {hasCover && photoIndex > 0 && (
          <ListRow icon="star-outline" title="Make cover" onPress={() => onMove(0)} />
        )}
        {photoIndex > 0 && (
          <ListRow icon="arrow-left" title="Move earlier" onPress={() => onMove(photoIndex - 1)} />
        )}
        {photoIndex < photoCount - 1 && (
          <ListRow icon="arrow-right" title="Move later" onPress={() => onMove(photoIndex + 1)} />
        )}
      </ListGroup>
    </Sheet>
  );
}
