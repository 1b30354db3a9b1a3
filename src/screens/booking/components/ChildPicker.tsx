import { useNavigation } from '@react-navigation/native';

import type { ActivityDetail } from '../../../api';
import { Chip, ChipGroup } from '../../../components/Chip';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { isPregnancyOnly } from '../../../utils/ages';
import { Section } from '../../activity/components/Section';
import { formatChildLabel } from '../childAge';

interface ChildPickerProps {
  activity: ActivityDetail | undefined;
  childIds: string[];
  onChange: (childIds: string[]) => void;
}

/** Renders nothing for a pregnancy-only activity, which no child attends. */
export function ChildPicker({ activity, childIds, onChange }: ChildPickerProps) {
  const navigation = useNavigation();
  const children = useCurrentUser().data?.children ?? [];

  if (activity && isPregnancyOnly(activity)) {
    return null;
  }
  return (
    <Section title="Who is coming?">
      <ChipGroup>
        {children.map((child) => {
          const isSelected = childIds.includes(child.id);
          const otherIds = childIds.filter((childId) => childId !== child.id);
          return (
            <Chip
              key={child.id}
              label={formatChildLabel(child)}
              icon={isSelected ? 'check' : undefined}
              selected={isSelected}
              onPress={() => onChange(isSelected ? otherIds : [...otherIds, child.id])}
            />
          );
        })}
        <Chip
          label={children.length > 0 ? 'Another child' : 'Add a child'}
          icon="plus"
          onPress={() => navigation.navigate('ChildEditor')}
        />
      </ChipGroup>
    </Section>
  );
}
