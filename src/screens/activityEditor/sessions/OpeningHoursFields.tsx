import { useState } from 'react';

import { Field } from '../../../components/Field';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { groupHoursByWeekday } from '../../activity/openingHours';
import type { ActivityForm } from '../form/values';
import { DayHoursSheet } from './DayHoursSheet';

interface OpeningHoursFieldsProps {
  form: ActivityForm;
}

export function OpeningHoursFields({ form }: OpeningHoursFieldsProps) {
  const [editedWeekday, setEditedWeekday] = useState<number | null>(null);
  const { openingHours } = form.values;
  const error = form.getFieldError('openingHours');

  function closeSheet() {
    setEditedWeekday(null);
    void form.setFieldTouched('openingHours');
  }

  return (
    <>
      {error && <Notice tone="error" message={error} />}
      <Field hint="Families come any time you’re open, without booking.">
        <ListGroup>
          {groupHoursByWeekday(openingHours).map(({ weekdayName, timeRanges }, weekdayIndex) => (
            <ListRow
              key={weekdayName}
              title={weekdayName}
              subtitle={timeRanges.join(', ') || 'Closed'}
              onPress={() => setEditedWeekday(weekdayIndex + 1)}
            />
          ))}
        </ListGroup>
      </Field>
      {editedWeekday !== null && (
        <DayHoursSheet
          weekday={editedWeekday}
          periods={openingHours}
          onChange={(periods) => form.setFieldValue('openingHours', periods)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
