import { useConfirmation } from '@/lib/confirmation';
import { useTranslation } from 'react-i18next';
import { Inline } from './Box';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';

/** `Alert.alert` does nothing in a browser. */
export function ConfirmationHost() {
  const { t } = useTranslation();
  const confirmation = useConfirmation((state) => state.confirmation);
  if (!confirmation) return null;

  const { title, message, confirmLabel, cancelLabel, isDestructive, resolve } = confirmation;
  return (
    <Dialog title={title} onClose={() => resolve(false)}>
      {message ? <Text color="muted">{message}</Text> : null}
      <Inline paddingTop="sm">
        <Button
          isFlexible
          variant="secondary"
          label={cancelLabel ?? t('common.cancel')}
          onPress={() => resolve(false)}
        />
        <Button
          isFlexible
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={() => resolve(true)}
        />
      </Inline>
    </Dialog>
  );
}
