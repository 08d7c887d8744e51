import { Row, type RowProps } from './Row';
import { Toggle, type ToggleProps } from './Toggle';

type SwitchRowProps = Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'leading'> &
  Omit<ToggleProps, 'label'>;

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  return (
    <Row
      {...rowProps}
      trailing={<Toggle label={rowProps.title} value={value} onChange={onChange} />}
    />
  );
}
