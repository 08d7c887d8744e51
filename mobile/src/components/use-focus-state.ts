import { useState } from 'react';

/** Lets the frame around an input show that the input has the focus. */
export function useFocusState() {
  const [isFocused, setIsFocused] = useState(false);
  return {
    borderColor: isFocused ? 'ink' : 'border',
    focusHandlers: { onFocus: () => setIsFocused(true), onBlur: () => setIsFocused(false) },
  } as const;
}
