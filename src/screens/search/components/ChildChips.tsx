import { Chip } from '../../../components/Chip';
import { useChildren } from '../../../hooks/useChildren';
import { formatChildLabel } from '../../booking/childAge';
import { toggleValue } from '../filters';

interface ChildChipsProps {
  childIds: string[] | undefined;
  onChange: (childIds: string[] | undefined) => void;
}

/** A chip for each of the user's children, for use in a `ChipGroup`. */
export function ChildChips({ childIds, onChange }: ChildChipsProps) {
  return useChildren().map((child) => (
    <Chip
      key={child.id}
      label={formatChildLabel(child)}
      selected={childIds?.includes(child.id) ?? false}
      onPress={() => onChange(toggleValue(childIds, child.id))}
    />
  ));
}
