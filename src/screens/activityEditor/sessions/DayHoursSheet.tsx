import type { OpeningPeriod } from '../../../api';
import { Button } from '../../../components/Button';
import { Field } from '../../../components/Field';
import { DateField } from '../../../components/form/DateField';
import { SwitchRow } from '../../../components/form/SwitchRow';
import { Sheet } from '../../../components/Sheet';
import { FieldRow } from '../components/FieldRow';
import { copyHoursToOpenDays, createDefaultPeriod, replaceDayHours } from '../form/openingHours';
import { getPeriodError } from '../form/validation';
import { getWeekdayName } from '../form/weekdays';

interface DayHoursSheetProps {
  weekday: number;
  /** The whole week. */
  periods: OpeningPeriod[];
  onChange: (periods: OpeningPeriod[]) => void;
  onClose: () => void;
}

interface PeriodFieldsProps {
  period: OpeningPeriod;
  isReopening: boolean;
  error: string | null;
  onChange: (period: OpeningPeriod) => void;
  onRemove: () => void;
}

const MAX_DAY_PERIOD_COUNT = 4;

export function DayHoursSheet({ weekday, periods, onChange, onClose }: DayHoursSheetProps) {
  const dayPeriods = periods.filter((period) => period.weekday === weekday);
  const lastPeriod = dayPeriods.at(-1);

  function setDayPeriods(newPeriods: OpeningPeriod[]) {
    onChange(replaceDayHours(periods, weekday, newPeriods));
  }

  function copyHours() {
    onChange(copyHoursToOpenDays(periods, weekday));
    onClose();
  }

  return (
    <Sheet
      visible
      title={getWeekdayName(weekday)}
      onClose={onClose}
      footer={<Button label="Done" accessibilityLabel="Done with these hours" onPress={onClose} />}
    >
      <SwitchRow
        title="Open"
        value={lastPeriod !== undefined}
        onChange={(isOpen) => setDayPeriods(isOpen ? [createDefaultPeriod(weekday)] : [])}
      />
      {dayPeriods.map((period, periodIndex) => (
        <PeriodFields
          key={periodIndex}
          period={period}
          isReopening={periodIndex > 0}
          error={getPeriodError(period, periods)}
          onChange={(changed) =>
            setDayPeriods(dayPeriods.map((other) => (other === period ? changed : other)))
          }
          onRemove={() => setDayPeriods(dayPeriods.filter((other) => other !== period))}
        />
      ))}
      {lastPeriod && dayPeriods.length < MAX_DAY_PERIOD_COUNT && (
        <Button
          label="Reopen after a break"
          icon="plus"
          variant="link"
          compact
          onPress={() =>
            setDayPeriods([
              ...dayPeriods,
              { weekday, opensAt: lastPeriod.closesAt, closesAt: '20:00' },
            ])
          }
        />
      )}
      {lastPeriod && <Button label="Use for every open day" variant="tinted" onPress={copyHours} />}
    </Sheet>
  );
}

function PeriodFields({ period, isReopening, error, onChange, onRemove }: PeriodFieldsProps) {
  return (
    <Field error={error ?? undefined}>
      <FieldRow>
        <DateField
          mode="time"
          label={isReopening ? 'Reopens' : 'Opens'}
          value={period.opensAt}
          onChange={(opensAt) => onChange({ ...period, opensAt })}
        />
        <DateField
          mode="time"
          label="Closes"
          value={period.closesAt}
          onChange={(closesAt) => onChange({ ...period, closesAt })}
        />
      </FieldRow>
      {isReopening && (
        <Button label="Remove these hours" variant="link" compact onPress={onRemove} />
      )}
    </Field>
  );
}
