export type ClockInputProps = {
  /** A `date` is `YYYY-MM-DD` and a `time` is `HH:mm`; either is `''` while empty. */
  mode: 'date' | 'time';
  /** For screen readers; a `Field` around it shows one. */
  label: string;
  value: string;
  onChange(value: string): void;
  invalid?: boolean;
};
