import { type Locale, MEGABYTE, type PreviewOptions } from '@deskfolk/contract';
import { escape } from 'es-toolkit';
import type { FileContent } from '../content';
import { parseFile } from '../formats';
import { buildStyleSheet } from './styles';
import { PREVIEW_TEXTS } from './texts';

const KILOBYTE = 1024;

function formatSize(sizeBytes: number, locale: Locale): string {
  const [unit, value] =
    sizeBytes < MEGABYTE
      ? ['kilobyte', Math.ceil(sizeBytes / KILOBYTE)]
      : ['megabyte', sizeBytes / MEGABYTE];
  return value.toLocaleString(locale, { style: 'unit', unit, maximumFractionDigits: 1 });
}

function renderPage({ locale, theme }: PreviewOptions, title: string, bodyHtml: string): string {
  return `<!doctype html>
<html lang="${locale}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(title)}</title>
<style>${buildStyleSheet(theme)}</style>
</head>
<body>${bodyHtml}</body>
</html>`;
}

function renderNotice(title: string, paragraphs: string[], actionHtml = ''): string {
  const paragraphsHtml = paragraphs.map((paragraph) => `<p>${escape(paragraph)}</p>`).join('');
  return `<main class="notice"><h1 dir="auto">${escape(title)}</h1>${paragraphsHtml}${actionHtml}</main>`;
}

async function renderBody(file: FileContent, downloadUrl: string, locale: Locale): Promise<string> {
  const texts = PREVIEW_TEXTS[locale];
  const result = await parseFile(file, file.source);
  if ('output' in result && result.output.html) {
    const warningHtml = result.output.isHtmlTruncated ? `<aside>${texts.truncated}</aside>` : '';
    return `${warningHtml}<main dir="auto">${result.output.html}</main>`;
  }
  return renderNotice(
    file.name,
    [formatSize(file.sizeBytes, locale), 'failure' in result ? texts[result.failure] : texts.empty],
    `<a class="button" href="${escape(downloadUrl)}">${texts.download}</a>`,
  );
}

export async function renderPreview(
  file: FileContent,
  downloadUrl: string,
  options: PreviewOptions,
): Promise<string> {
  return renderPage(options, file.name, await renderBody(file, downloadUrl, options.locale));
}

export function renderUnavailablePage(
  cause: 'expired' | 'forbidden',
  options: PreviewOptions,
): string {
  const texts = PREVIEW_TEXTS[options.locale];
  return renderPage(
    options,
    texts.unavailableTitle,
    renderNotice(texts.unavailableTitle, [texts[cause]]),
  );
}
