import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Chip, ChipGroup } from '../../../components/Chip';
import { Field } from '../../../components/Field';
import { Notice } from '../../../components/Notice';
import { spacing } from '../../../theme';
import { isPregnancyOnly } from '../../../utils/ages';
import { allParticipants, participantLabels } from '../../../utils/activityLabels';
import { toggleValue } from '../../search/filters';
import type { EditorProps } from '../useActivityEditor';
import { EditorTextField } from './EditorTextField';
import { FieldRow } from './FieldRow';

interface AgeFieldProps extends EditorProps {
  name: 'ageMin' | 'ageMax';
  label: string;
}

export function AudienceFields({ editor }: EditorProps) {
  const { values, setFieldValue } = editor.form;

  return (
    <>
      {isPregnancyOnly(values) ? (
        <Notice
          icon="human-pregnant"
          message="A pregnancy class needs no ages. Families see “Pregnancy” instead."
        />
      ) : (
        <FieldRow>
          <AgeField editor={editor} name="ageMin" label="Youngest age" />
          <AgeField editor={editor} name="ageMax" label="Oldest age" />
        </FieldRow>
      )}
      <Field
        label="Who takes part"
        hint={
          values.participants.length === 0
            ? 'Optional. We can work it out from the ages.'
            : undefined
        }
      >
        <ChipGroup>
          {allParticipants.map((participant) => (
            <Chip
              key={participant}
              label={participantLabels[participant]}
              selected={values.participants.includes(participant)}
              onPress={() =>
                setFieldValue('participants', toggleValue(values.participants, participant) ?? [])
              }
            />
          ))}
        </ChipGroup>
      </Field>
    </>
  );
}

function AgeField({ editor, name, label }: AgeFieldProps) {
  const unitName = `${name}Unit` as const;
  const unit = editor.form.values[unitName];
  const otherUnit = unit === 'years' ? 'months' : 'years';

  return (
    <EditorTextField
      editor={editor}
      name={name}
      label={label}
      keyboardType="number-pad"
      trailing={
        <Button
          label={unit}
          accessibilityLabel={`${label} is in ${unit}. Switch to ${otherUnit}`}
          icon="swap-vertical"
          variant="link"
          compact
          onPress={() => editor.form.setFieldValue(unitName, otherUnit)}
          style={styles.unitButton}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  // Leaves room for three digits on a 320-point screen.
  unitButton: { gap: 0, marginLeft: -spacing.md, marginRight: -spacing.xs },
});
