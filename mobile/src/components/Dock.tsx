import { SIZES } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { useDictation } from '@/hooks/use-dictation';
import { useIsWide } from '@/hooks/use-is-wide';
import { LIMITS } from '@deskfolk/contract';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type TextInputKeyPressEvent } from 'react-native';
import { Box, Divider, Inline } from './Box';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { PermissionNotice } from './PermissionNotice';
import { useFocusState } from './use-focus-state';

interface DockProps {
  placeholder: string;
  text: string;
  onChangeText(text: string): void;
  /** The text is cleared only after this resolves, so a failure loses nothing. */
  onSend(message: { text: string; voice: boolean }): Promise<void>;
  /** Absent when the user may not attach files. */
  onAttach?(): void;
  hasAttachments: boolean;
  /** Shown above the field, such as suggestion chips. */
  children?: ReactNode;
}

function isSendKey({ nativeEvent }: TextInputKeyPressEvent): boolean {
  const { key, shiftKey, isComposing } = nativeEvent as Partial<KeyboardEvent>;
  return Platform.OS === 'web' && key === 'Enter' && !shiftKey && !isComposing;
}

export function Dock({
  placeholder,
  text,
  onChangeText,
  onSend,
  onAttach,
  hasAttachments,
  children,
}: DockProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { borderColor, focusHandlers } = useFocusState();
  const [hasDictated, setHasDictated] = useState(false);
  const dictation = useDictation(text, (dictatedText) => {
    setHasDictated(true);
    onChangeText(dictatedText);
  });
  const excessLength = text.trim().length - LIMITS.messageLength;
  const hasContent = text.trim() !== '' || hasAttachments;

  function changeText(newText: string): void {
    dictation.abortDictation();
    dictation.clearError();
    if (newText === '') setHasDictated(false);
    onChangeText(newText);
  }

  const latestText = useRef(text);
  useEffect(() => {
    latestText.current = text;
  }, [text]);

  const [sendText, isSending] = useAction(async () => {
    if (!hasContent || excessLength > 0) return;
    await onSend({ text: text.trim(), voice: hasDictated });
    // Text that was typed during `onSend` belongs to the next message.
    changeText(latestText.current.replace(text, ''));
  });

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    if (!isWide || !isSendKey(event)) return;
    event.preventDefault();
    sendText();
  }

  return (
    <Box gap="xs" paddingBottom="sm">
      <Divider marginBottom="xs" />
      {children}
      <Box paddingHorizontal="lg" gap="xs">
        {dictation.error === 'denied' ? (
          <PermissionNotice
            icon="mic-off-outline"
            title={t('dictation.denied')}
            message={t('dictation.deniedHint')}
          />
        ) : (
          <FieldError message={dictation.error && t(`dictation.${dictation.error}`)} />
        )}
        {excessLength > 0 && (
          <FieldError
            message={t('chats.tooLong', { max: LIMITS.messageLength, excess: excessLength })}
          />
        )}
        <Inline
          alignItems="flex-end"
          gap={0}
          padding="xs"
          paddingLeft={onAttach ? 'xs' : 'lg'}
          borderRadius="dock"
          borderWidth={SIZES.hairline}
          borderColor={borderColor}
          backgroundColor="fill"
        >
          {onAttach && (
            <IconButton icon="add" variant="plain" label={t('chats.attach')} onPress={onAttach} />
          )}
          <Input
            {...focusHandlers}
            multiline
            label={placeholder}
            placeholder={dictation.isListening ? t('dictation.listening') : placeholder}
            value={text}
            onChangeText={changeText}
            onKeyPress={handleKeyPress}
            style={{ flex: 1, maxHeight: SIZES.composerMaxHeight }}
          />
          {dictation.isListening ? (
            <IconButton
              icon="stop"
              variant="danger"
              label={t('dictation.stop')}
              onPress={dictation.stopDictation}
            />
          ) : (
            <IconButton
              icon={hasContent ? 'mic-outline' : 'mic'}
              variant={hasContent ? 'muted' : 'filled'}
              label={t('dictation.start')}
              onPress={dictation.startDictation}
            />
          )}
          {hasContent && !dictation.isListening && (
            <IconButton
              icon="arrow-up"
              variant="primary"
              label={t('common.send')}
              isDisabled={isSending || excessLength > 0}
              onPress={sendText}
            />
          )}
        </Inline>
      </Box>
    </Box>
  );
}
