import { Box } from '@/components/Box';
import { Text } from '@/components/Text';

export function Bubble({ text, isOwn }: { text: string; isOwn: boolean }) {
  return (
    <Box
      paddingHorizontal="lg"
      paddingVertical="md"
      borderRadius="card"
      borderBottomRightRadius={isOwn ? 'tail' : 'card'}
      borderTopLeftRadius={isOwn ? 'card' : 'tail'}
      backgroundColor={isOwn ? 'ink' : 'fill'}
    >
      <Text color={isOwn ? 'page' : 'ink'}>{text}</Text>
    </Box>
  );
}
