import { Text } from './Text';

export function FieldError({ message }: { message: string | null | undefined }) {
  if (!message) return null;
  return (
    <Text role="alert" variant="label" color="danger" paddingVertical="xs">
      {message}
    </Text>
  );
}
