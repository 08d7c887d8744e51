import { type Href, router } from 'expo-router';
import { Row, type RowProps } from './Row';

/** A row that opens another screen. */
export function LinkRow({
  href,
  ...rowProps
}: Omit<RowProps, 'onPress' | 'hasChevron'> & { href: Href }) {
  return <Row {...rowProps} hasChevron onPress={() => router.push(href)} />;
}
