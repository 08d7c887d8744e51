import { SIZES } from '@/constants/theme';
import { LIMITS } from '@deskfolk/contract';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Inline } from './Box';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { useFocusState } from './use-focus-state';

const DEBOUNCE_MS = 200;

/** Reports the trimmed text once typing pauses, or undefined when it is empty. */
export function SearchField({
  label,
  onSearch,
}: {
  label: string;
  onSearch(search: string | undefined): void;
}) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const { borderColor, focusHandlers } = useFocusState();
  useEffect(() => {
    const timer = setTimeout(() => onSearch(text.trim() || undefined), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text, onSearch]);

  return (
    <Inline
      marginHorizontal="lg"
      marginTop="md"
      marginBottom="xs"
      paddingLeft="md"
      borderRadius="field"
      borderWidth={SIZES.hairline}
      borderColor={borderColor}
      backgroundColor="wash"
    >
      <Icon name="search-outline" color="muted" />
      <Input
        {...focusHandlers}
        label={label}
        placeholder={label}
        value={text}
        onChangeText={setText}
        maxLength={LIMITS.searchLength}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        style={{ flex: 1 }}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          variant="muted"
          label={t('common.clearSearch')}
          onPress={() => setText('')}
        />
      )}
    </Inline>
  );
}
