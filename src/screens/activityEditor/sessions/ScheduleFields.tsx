import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Field } from '../../../components/Field';
import { DateField } from '../../../components/form/DateField';
import { SwitchRow } from '../../../components/form/SwitchRow';
import { ListRow } from '../../../components/ListRow';
import { spacing } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { toggleValue } from '../../search/filters';
import type { EditorProps } from '../useActivityEditor';
import { DatesSheet } from './DatesSheet';
import { ScheduleSummary } from './ScheduleSummary';
import { SeatsField } from './SeatsField';
import { TimeFields } from './TimeFields';
import { WeekdayPicker } from './WeekdayPicker';

export function ScheduleFields({ editor }: EditorProps) {
  const { values, setValues, setFieldValue, getFieldError } = editor.form;

  return (
    <>
      <TimeFields times={values} onChange={(changes) => setValues({ ...values, ...changes })} />
      <Card padding={0}>
        <View style={styles.repeatFields}>
          <SwitchRow
            title="Repeat weekly"
            value={values.repeatsWeekly}
            onChange={(repeatsWeekly) => setFieldValue('repeatsWeekly', repeatsWeekly)}
          />
          {values.repeatsWeekly ? (
            <WeeklyFields editor={editor} />
          ) : (
            <View style={styles.lastField}>
              <DateField
                label="Date"
                value={values.singleDate}
                error={getFieldError('singleDate')}
                onChange={(date) => setFieldValue('singleDate', date)}
                onClear={() => setFieldValue('singleDate', '')}
              />
            </View>
          )}
        </View>
      </Card>
      <Card>
        <SeatsField
          subtitle="Booking closes when full"
          value={values.capacity}
          error={getFieldError('capacity')}
          autoFocus={editor.view.focusedField === 'capacity'}
          onChange={(capacity) => setFieldValue('capacity', capacity)}
        />
      </Card>
      <ScheduleSummary editor={editor} />
    </>
  );
}

function WeeklyFields({ editor }: EditorProps) {
  const { values, setFieldValue, getFieldError } = editor.form;
  const [isChoosingDates, setIsChoosingDates] = useState(false);
  const error = getFieldError('lastDate');

  return (
    <>
      <WeekdayPicker
        selectedWeekdays={values.weekdays}
        onToggle={(weekday) =>
          setFieldValue('weekdays', toggleValue(values.weekdays, weekday) ?? [])
        }
      />
      <Divider />
      <View style={Boolean(error) && styles.lastField}>
        <Field error={error}>
          <ListRow
            title="Dates"
            value={`${formatDate(values.firstDate, 'MMM d')} – ${formatDate(values.lastDate, 'MMM d')}`}
            onPress={() => setIsChoosingDates(true)}
          />
        </Field>
      </View>
      {isChoosingDates && <DatesSheet editor={editor} onClose={() => setIsChoosingDates(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  repeatFields: { paddingVertical: spacing.xs, paddingHorizontal: spacing.lg },
  lastField: { paddingBottom: spacing.md },
});
