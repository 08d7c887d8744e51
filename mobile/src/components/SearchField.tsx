import { SIZES } from '@/constants/theme';
import { LIMITS } from '@deskfolk/contract';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Inline } from './Box';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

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
      borderColor="border"
      backgroundColor="wash"
    >
      <Icon name="search-outline" color="muted" />
      <Input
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
