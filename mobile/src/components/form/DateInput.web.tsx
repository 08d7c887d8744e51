import { getFontStyle, SIZES } from '@/constants/theme';
import { usePalette, useThemeName } from '@/hooks/use-palette';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import type { DateInputProps } from './date-input-props';

export function DateInput({ label, mode, value, onChange }: DateInputProps) {
  const palette = usePalette();
  const colorScheme = useThemeName();
  // While a date is typed it passes through incomplete values, which the form must not receive.
  const [typedText, setTypedText] = useState<string | null>(null);
  const parts = { date: format(value, 'yyyy-MM-dd'), time: format(value, 'HH:mm') };

  function changeText(text: string): void {
    setTypedText(text);
    const parsed = parseISO(mode === 'date' ? `${text}T${parts.time}` : `${parts.date}T${text}`);
    if (text && isValid(parsed)) onChange(parsed);
  }

  return (
    <input
      type={mode}
      aria-label={label}
      value={typedText ?? parts[mode]}
      onChange={(event) => changeText(event.target.value)}
      onBlur={() => setTypedText(null)}
      style={{
        ...getFontStyle('rowTitle'),
        colorScheme,
        width: mode === 'date' ? SIZES.dateInput : SIZES.timeInput,
        color: palette.ink,
        background: palette.clear,
        minHeight: SIZES.touchTarget,
        padding: 0,
        border: 0,
      }}
    />
  );
}
