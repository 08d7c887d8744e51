export interface DateInputProps {
  label: string;
  /** Which part of `value` is edited. The other part is kept. */
  mode: 'date' | 'time';
  value: Date;
  onChange(value: Date): void;
}
