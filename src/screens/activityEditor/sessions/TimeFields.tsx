import { Field } from '../../../components/Field';
import { DateField } from '../../../components/form/DateField';
import { SwitchRow } from '../../../components/form/SwitchRow';
import { FieldRow } from '../components/FieldRow';
import { getEndTimeError, moveStartTime, type SessionTimes } from '../form/sessionRules';

interface TimeFieldsProps {
  times: SessionTimes;
  hint?: string;
  onChange: (changes: Partial<SessionTimes>) => void;
}

export function TimeFields({ times, hint, onChange }: TimeFieldsProps) {
  return (
    <>
      <Field hint={hint} error={getEndTimeError(times) ?? undefined}>
        <FieldRow>
          <DateField
            mode="time"
            label="Starts"
            value={times.startTime}
            onChange={(startTime) => onChange(moveStartTime(times, startTime))}
          />
          <DateField
            mode="time"
            label="Ends"
            value={times.endTime}
            onChange={(endTime) => onChange({ endTime })}
          />
        </FieldRow>
      </Field>
      {times.endTime < times.startTime && (
        <SwitchRow
          title="Ends the next day"
          icon="weather-night"
          value={times.endsNextDay}
          onChange={(endsNextDay) => onChange({ endsNextDay })}
        />
      )}
    </>
  );
}
