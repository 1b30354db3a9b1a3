import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';

interface EntrySheetProps {
  title: string;
  entryIndex: number;
  entryCount: number;
  onMove: (targetIndex: number) => void;
  onClose: () => void;
}

/** Moves an activity within a list. */
export function EntrySheet({ title, entryIndex, entryCount, onMove, onClose }: EntrySheetProps) {
  const isFirst = entryIndex === 0;
  const isLast = entryIndex === entryCount - 1;

  return (
    <Sheet visible title={title} onClose={onClose}>
      <ListGroup plain>
        {!isFirst && (
          <ListRow icon="arrow-collapse-up" title="Move to the top" onPress={() => onMove(0)} />
        )}
        {!isFirst && (
          <ListRow icon="arrow-up" title="Move up" onPress={() => onMove(entryIndex - 1)} />
        )}
        {!isLast && (
          <ListRow icon="arrow-down" title="Move down" onPress={() => onMove(entryIndex + 1)} />
        )}
        {!isLast && (
          <ListRow
            icon="arrow-collapse-down"
            title="Move to the bottom"
            onPress={() => onMove(entryCount - 1)}
          />
        )}
      </ListGroup>
    </Sheet>
  );
}
