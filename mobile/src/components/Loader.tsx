import { useTranslation } from 'react-i18next';
import { Box } from './Box';
import { Icon } from './Icon';
import { Pulse } from './Pulse';

export function Loader() {
  const { t } = useTranslation();
  return (
    <Box
      flexGrow={1}
      alignItems="center"
      justifyContent="center"
      padding="lg"
      role="progressbar"
      aria-label={t('common.loading')}
    >
      <Pulse>
        <Icon name="mark" size="huge" color="muted" />
      </Pulse>
    </Box>
  );
}
