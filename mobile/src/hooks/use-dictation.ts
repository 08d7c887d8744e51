import { getLocales } from 'expo-localization';
import { useFocusEffect } from 'expo-router';
import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule as recognizer,
  useSpeechRecognitionEvent,
} from 'expo-speech-recognition';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

type DictationError = 'denied' | 'unavailable' | 'failed';

const ERRORS_BY_CODE: Partial<Record<ExpoSpeechRecognitionErrorCode, DictationError | null>> = {
  'not-allowed': 'denied',
  'service-not-allowed': 'unavailable',
  'language-not-supported': 'unavailable',
  'no-speech': null,
  'speech-timeout': null,
  aborted: null,
};

function chooseLanguageTag(language: string): string {
  const deviceLocale = getLocales().find((locale) => locale.languageCode === language);
  return deviceLocale?.languageTag ?? (language === 'es' ? 'es-ES' : 'en-US');
}

/** iOS falls back to the network by itself. Android fails unless the language is installed. */
async function canRecognizeOnDevice(languageTag: string): Promise<boolean> {
  if (Platform.OS === 'web' || !recognizer.supportsOnDeviceRecognition()) return false;
  if (Platform.OS === 'ios') return true;
  const supported = await recognizer.getSupportedLocales({}).catch(() => null);
  return supported?.installedLocales.includes(languageTag) ?? false;
}

/** Appends speech to `text`. Interim results are applied at once, so an error loses nothing. */
export function useDictation(text: string, onDictate: (text: string) => void) {
  const { i18n } = useTranslation();
  const [isListening, setIsListening] = useState(false);
  const [error, setError] = useState<DictationError | null>(null);
  // The text before the current utterance. Null while the shared recogniser is not this hook's.
  const committedText = useRef<string | null>(null);

  // True while `startDictation` awaits the permission. Typing or leaving the screen resets it.
  const isStarting = useRef(false);

  function releaseRecognizer(): void {
    committedText.current = null;
    setIsListening(false);
  }

  useSpeechRecognitionEvent('result', ({ results, isFinal }) => {
    const transcript = results[0]?.transcript.trim();
    if (committedText.current === null || !transcript) return;
    const separator = /\S$/.test(committedText.current) ? ' ' : '';
    const combinedText = committedText.current + separator + transcript;
    if (isFinal) committedText.current = combinedText;
    onDictate(combinedText);
  });
  useSpeechRecognitionEvent('error', (event) => {
    if (committedText.current === null) return;
    setError(event.error in ERRORS_BY_CODE ? (ERRORS_BY_CODE[event.error] ?? null) : 'failed');
    releaseRecognizer();
  });
  useSpeechRecognitionEvent('end', releaseRecognizer);

  /** Ends dictation without a final result, which would overwrite the user's own edit. */
  const abortDictation = useCallback(() => {
    isStarting.current = false;
    if (committedText.current === null) return;
    committedText.current = null;
    setIsListening(false);
    recognizer.abort();
  }, []);
  useFocusEffect(useCallback(() => abortDictation, [abortDictation]));

  async function startDictation(): Promise<void> {
    setError(null);
    if (!recognizer.isRecognitionAvailable()) return setError('unavailable');
    isStarting.current = true;
    // A browser asks when recognition starts, and reports a denial as an error event.
    if (Platform.OS !== 'web' && !(await recognizer.requestPermissionsAsync()).granted) {
      return setError('denied');
    }

    const lang = chooseLanguageTag(i18n.language);
    const requiresOnDeviceRecognition = await canRecognizeOnDevice(lang);
    if (!isStarting.current) return;
    isStarting.current = false;
    committedText.current = text;
    setIsListening(true);
    recognizer.start({
      lang,
      requiresOnDeviceRecognition,
      interimResults: true,
      continuous: true,
      addsPunctuation: true,
    });
  }

  return {
    isListening,
    error,
    startDictation,
    abortDictation,
    stopDictation: () => recognizer.stop(),
    clearError: () => setError(null),
  };
}
