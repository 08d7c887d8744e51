import { QueryView } from '@/components/QueryView';
import { useDownload } from '@/hooks/use-download';
import { useThemeName } from '@/hooks/use-palette';
import { presentQuery } from '@/hooks/use-route-query';
import { callApi } from '@/lib/api';
import { readFileText } from '@/lib/files/local-files';
import { downloadOnce } from '@/lib/files/transfers';
import { buildQueryKey, isAccessError } from '@/lib/query/client';
import { type SessionScope, useSession } from '@/lib/session';
import {
  isRasterImage,
  localeSchema,
  PDF_MIME_TYPE,
  type PortalFile,
  type PreviewOptions,
} from '@deskfolk/contract';
import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { PageViewer, type PageViewerProps, PdfViewer } from './viewers';
import { showErrorToast } from '@/lib/toast';

/** Online, a short-lived link. Offline, the copy that was saved when the file was last opened. */
async function loadPreviewSource(
  scope: SessionScope,
  id: string,
  options: PreviewOptions,
): Promise<PageViewerProps['source']> {
  const loadSavedCopy = () =>
    downloadOnce(scope, { routeName: 'getFilePreview', id, query: options });
  try {
    const { previewUrl } = await callApi(scope, 'createFileLinks', {
      params: { id },
      body: options,
    });
    // The copy is saved while the reader already has the page.
    loadSavedCopy().catch(showErrorToast);
    return { uri: scope.serverUrl + previewUrl };
  } catch (error) {
    if (isAccessError(error)) throw error;
    return { html: await readFileText(await loadSavedCopy()) };
  }
}

function WebPreview({ file }: { file: PortalFile }) {
  const { i18n } = useTranslation();
  const scope = useSession();
  const options = { locale: localeSchema.parse(i18n.language), theme: useThemeName() };
  const query = useQuery({
    queryKey: buildQueryKey(scope, 'createFileLinks', file.id, options),
    queryFn: () => loadPreviewSource(scope, file.id, options),
    // A new link would reload the page under the reader, and an old one expires.
    staleTime: 'static',
    gcTime: 0,
    meta: { isTransient: true },
  });
  return (
    <QueryView query={presentQuery(query)}>
      {(source) => <PageViewer title={file.name} source={source} />}
    </QueryView>
  );
}

function NativeContent({ file }: { file: PortalFile }) {
  return (
    <QueryView query={useDownload({ routeName: 'getFileContent', id: file.id })}>
      {(uri) =>
        file.mimeType === PDF_MIME_TYPE ? (
          <PdfViewer title={file.name} uri={uri} />
        ) : (
          <Image
            source={{ uri }}
            accessibilityLabel={file.name}
            contentFit="contain"
            cachePolicy="none"
            style={{ flex: 1 }}
          />
        )
      }
    </QueryView>
  );
}

export function FileContent({ file }: { file: PortalFile }) {
  return isRasterImage(file.mimeType) || file.mimeType === PDF_MIME_TYPE ? (
    <NativeContent file={file} />
  ) : (
    <WebPreview file={file} />
  );
}
