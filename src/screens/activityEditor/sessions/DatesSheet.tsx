import { Button } from '../../../components/Button';
import { Chip, ChipGroup } from '../../../components/Chip';
import { Field } from '../../../components/Field';
import { DateField } from '../../../components/form/DateField';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useIsNarrowForText } from '../../../hooks/useIsNarrowForText';
import { formatDate } from '../../../utils/dates';
import { toggleValue } from '../../search/filters';
import { getDateRangeError } from '../form/validation';
import type { EditorProps } from '../useActivityEditor';
import { usePendingSchedule } from './usePendingSchedule';

interface DatesSheetProps extends EditorProps {
  onClose: () => void;
}

export function DatesSheet({ editor, onClose }: DatesSheetProps) {
  const { values, setFieldValue } = editor.form;
  const isNarrow = useIsNarrowForText();
  const { preview, skippedDates } = usePendingSchedule(values, editor.activity);
  const newDates = preview?.dates.filter(({ exists }) => !exists).map(({ date }) => date) ?? [];
  const dates = [...new Set([...newDates, ...skippedDates])].sort();

  return (
    <Sheet
      visible
      title="Dates"
      onClose={onClose}
      footer={<Button label="Use these dates" onPress={onClose} />}
    >
      <DateField
        label="First day"
        value={values.firstDate}
        onChange={(date) => setFieldValue('firstDate', date)}
      />
      <DateField
        label="Last day"
        value={values.lastDate}
        error={getDateRangeError(values) ?? undefined}
        onChange={(date) => setFieldValue('lastDate', date)}
      />
      <Field label="Skip a date">
        <Text variant="label" color="textSecondary">
          {dates.length > 0
            ? 'Tap any date that you won’t run, such as a holiday.'
            : 'The dates show here once the days of the week are chosen.'}
        </Text>
        <ChipGroup>
          {dates.map((date) => {
            const isSkipped = skippedDates.includes(date);
            return (
              <Chip
                key={date}
                label={formatDate(date)}
                accessibilityLabel={`${formatDate(date)}${isSkipped ? ', skipped' : ''}`}
                icon={isSkipped ? 'close' : 'check'}
                selected={!isSkipped}
                style={{ minWidth: isNarrow ? '100%' : '48%' }}
                onPress={() =>
                  setFieldValue('skippedDates', toggleValue(values.skippedDates, date) ?? [])
                }
              />
            );
          })}
        </ChipGroup>
      </Field>
    </Sheet>
  );
}
