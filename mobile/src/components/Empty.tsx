import { Box } from './Box';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconProps } from './Icon';
import { Text } from './Text';

export interface EmptyProps {
  icon: IconProps['name'];
  message: string;
  action?: ButtonProps | false;
}

export function Empty({ icon, message, action }: EmptyProps) {
  return (
    <Box flexGrow={1} alignItems="center" justifyContent="center" gap="md" padding="xxl">
      <Icon name={icon} size="huge" color="muted" />
      <Text color="muted" textAlign="center">
        {message}
      </Text>
      {action && <Button {...action} />}
    </Box>
  );
}
