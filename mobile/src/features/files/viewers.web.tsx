import type { PageViewerProps } from './viewers';

const FRAME_STYLE = { flex: 1, width: '100%', border: 0 };

export function PdfViewer({ title, uri }: { title: string; uri: string }) {
  return <iframe title={title} src={uri} style={FRAME_STYLE} />;
}

export function PageViewer({ title, source }: PageViewerProps) {
  return (
    <iframe
      title={title}
      sandbox="allow-downloads"
      {...('uri' in source ? { src: source.uri } : { srcDoc: source.html })}
      style={FRAME_STYLE}
    />
  );
}
