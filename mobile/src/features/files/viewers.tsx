import { Empty } from '@/components/Empty';
import { usePalette } from '@/hooks/use-palette';
import { useSession } from '@/lib/session';
import { showErrorToast } from '@/lib/toast';
import { openURL } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Pdf from 'react-native-pdf';
import { WebView } from 'react-native-webview';

export interface PageViewerProps {
  title: string;
  source: { uri: string } | { html: string };
}

export function PdfViewer({ uri }: { title: string; uri: string }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) return <Empty icon="alert-circle-outline" message={t('files.pdfFailed')} />;
  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      onError={() => setHasFailed(true)}
      style={{ flex: 1, backgroundColor: palette.wash }}
    />
  );
}

export function PageViewer({ title, source }: PageViewerProps) {
  const palette = usePalette();
  const serverUrl = useSession((session) => session.serverUrl);

  /** The view shows only the preview. Its Download link opens in the system's browser. */
  function shouldLoadUrl({ url }: { url: string }): boolean {
    if (url.split('#')[0] === ('uri' in source ? source.uri : 'about:blank')) return true;
    if (url.startsWith(`${serverUrl}/`)) openURL(url).catch(showErrorToast);
    return false;
  }
  // The library hands any URL outside `originWhitelist` to the system without asking.
  return (
    <WebView
      aria-label={title}
      source={source}
      javaScriptEnabled={false}
      incognito
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={shouldLoadUrl}
      setSupportMultipleWindows={false}
      style={{ backgroundColor: palette.page }}
    />
  );
}
