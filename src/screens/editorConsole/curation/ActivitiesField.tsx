import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Field } from '../../../components/Field';
import { IconButton } from '../../../components/IconButton';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Photo } from '../../../components/Photo';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import type { Form } from '../../../hooks/useForm';
import { useIsNarrowForText } from '../../../hooks/useIsNarrowForText';
import { radii, sizes, spacing } from '../../../theme';
import {
  type ActivityEntry,
  type CurationValues,
  MAX_ACTIVITY_COUNT,
  type Region,
} from './curationForm';
import { CurationPicker } from './CurationPicker';
import { EntrySheet } from './EntrySheet';

interface ActivitiesFieldProps<Values extends CurationValues> {
  form: Form<Values>;
  /** True when families see the editor's order. */
  isOrdered?: boolean;
  /** Where the search starts; by default at the editor's search location. */
  region?: Region | null;
  radiusKm?: number;
}

function getEntryTitle({ card }: ActivityEntry): string {
  return card?.title ?? 'Unpublished activity';
}

export function ActivitiesField<Values extends CurationValues>({
  form,
  isOrdered,
  ...areaProps
}: ActivitiesFieldProps<Values>) {
  const { entries } = form.values;
  const [isPicking, setIsPicking] = useState(false);
  const [selectedEntry, setSelectedEntry] = useState<ActivityEntry>();
  const setEntries = (newEntries: ActivityEntry[]) =>
    void form.setFieldValue('entries', newEntries);
  const omitEntry = ({ id }: ActivityEntry) => entries.filter((entry) => entry.id !== id);

  function moveEntry(entry: ActivityEntry, targetIndex: number) {
    const otherEntries = omitEntry(entry);
    setEntries([...otherEntries.slice(0, targetIndex), entry, ...otherEntries.slice(targetIndex)]);
    setSelectedEntry(undefined);
  }

  return (
    <>
      <SectionHeader
        title="Activities"
        trailing={
          <Text variant="label" color="textMuted">
            {entries.length} of {MAX_ACTIVITY_COUNT}
          </Text>
        }
      />
      {entries.length > 0 && (
        <ListGroup>
          {entries.map((entry) => (
            <EntryRow
              key={entry.id}
              entry={entry}
              onMove={isOrdered && entries.length > 1 ? () => setSelectedEntry(entry) : undefined}
              onRemove={() => setEntries(omitEntry(entry))}
            />
          ))}
        </ListGroup>
      )}
      <Field
        hint={
          isOrdered ? 'Families see them in this order.' : 'Each family sees the nearest first.'
        }
        error={form.getFieldError('entries')}
      >
        <Button
          label="Add activities"
          icon="plus"
          variant="tinted"
          disabled={entries.length >= MAX_ACTIVITY_COUNT}
          onPress={() => setIsPicking(true)}
        />
      </Field>
      {isPicking && (
        <CurationPicker
          {...areaProps}
          addedIds={entries.map(({ id }) => id)}
          onChoose={(card) => setEntries([...entries, { id: card.id, card }])}
          onClose={() => setIsPicking(false)}
        />
      )}
      {selectedEntry && (
        <EntrySheet
          title={getEntryTitle(selectedEntry)}
          entryIndex={entries.indexOf(selectedEntry)}
          entryCount={entries.length}
          onMove={(targetIndex) => moveEntry(selectedEntry, targetIndex)}
          onClose={() => setSelectedEntry(undefined)}
        />
      )}
    </>
  );
}

interface EntryRowProps {
  entry: ActivityEntry;
  onMove?: () => void;
  onRemove: () => void;
}

function EntryRow({ entry, onMove, onRemove }: EntryRowProps) {
  const isNarrow = useIsNarrowForText();
  const title = getEntryTitle(entry);

  return (
    <ListRow
      leading={!isNarrow && <Photo url={entry.card?.photoUrl} style={styles.photo} />}
      title={title}
      subtitle={entry.card ? undefined : 'Families don’t see it'}
      trailing={
        <View style={styles.actions}>
          {onMove && (
            <IconButton
              icon="swap-vertical"
              label={`Move ${title}`}
              variant="plain"
              onPress={onMove}
            />
          )}
          <IconButton icon="close" label={`Remove ${title}`} variant="plain" onPress={onRemove} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.input },
  actions: { flexDirection: 'row', marginHorizontal: -spacing.md },
});
