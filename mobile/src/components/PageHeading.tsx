import { Box } from './Box';
import { Text } from './Text';

export function PageHeading({ title, subtitle }: { title: string; subtitle?: string }) {
  return (
    <Box gap="xs" paddingHorizontal="xs">
      <Text variant="pageTitle" role="heading" aria-level={1}>
        {title}
      </Text>
      <Text color="muted">{subtitle}</Text>
    </Box>
  );
}
