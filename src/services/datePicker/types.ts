export type DatePickerMode = 'date' | 'time';

/**
 * A modal chooser that is open while it is mounted; unmount it in `onConfirm` and `onCancel`.
 * Values have no time zone: `YYYY-MM-DD` in date mode and `HH:mm` in time mode.
 */
export interface DatePickerProps {
  mode: DatePickerMode;
  title: string;
  /** The initial selection; defaults to now, limited to `minDate` and `maxDate`. */
  value?: string;
  minDate?: string;
  maxDate?: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}
