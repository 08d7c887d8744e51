import { buildPdf } from '@deskfolk/dev/server/seed/sample-files';
import { detectMimeType } from '@deskfolk/server/modules/files/formats';
import { renderPreview } from '@deskfolk/server/modules/files/preview/page';
import { parseDocument } from '@deskfolk/server/parsing/documents';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect } from 'vitest';
import { buildDocx, buildPptx, buildXlsx, uploadFile } from '../../support/files';
import { test } from '../../support/fixtures';

const COMPOUND_FILE = Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex');
const PDF_ENCRYPTION = `/ID [<00> <00>] /Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O <${'1'.repeat(64)}> /U <${'2'.repeat(64)}> >>`;

async function fetchPreview(user, name, content, query) {
  const { id } = await uploadFile(user, name, content);
  return user.fetchRoute('getFilePreview', { params: { id }, query });
}

async function writeSample(server, content) {
  const path = join(server.environment.FILES_DIR, 'sample');
  await writeFile(path, content);
  return path;
}

/** Calls the parser in this process, which is faster than an upload. */
async function parseContent(server, format, content) {
  return parseDocument({ format, source: { path: await writeSample(server, content) } });
}

test.for([
  ['word', buildDocx('Profit &amp; loss')],
  ['excel', buildXlsx('Profit &amp; loss')],
  ['powerpoint', buildPptx('Profit &amp; loss')],
  ['pdf', buildPdf(['Profit & loss'])],
  ['csv', 'Profit & loss,1'],
  ['markdown', '# Profit & loss'],
  ['text', 'Profit & loss'],
])('the %s format gives text and escaped HTML', async ([format, content], { server }) => {
  expect(await parseContent(server, format, content)).toMatchObject({
    text: expect.stringContaining('Profit & loss'),
    html: expect.stringContaining('Profit &amp; loss'),
  });
});

const CLEAN_CSV = 'Descripción,Precio\nCafé de la mañana,"1,50"\nTé con limón,"2,25"';
const SEMICOLON_CSV = 'Descripción;Precio\r\nCafé de la mañana;1,50\r\n;\r\nTé con limón;2,25\r\n';

test.for([
  ['a byte order mark', `\ufeff${CLEAN_CSV}`],
  ['semicolons and empty rows', SEMICOLON_CSV],
  ['trailing separators', SEMICOLON_CSV.replaceAll('\r', ';\r')],
  ['a sep= line', `sep=;\r\n${SEMICOLON_CSV}`],
  ['Windows-1252', Buffer.from(SEMICOLON_CSV, 'latin1')],
  ['UTF-16 and tabs', Buffer.from(`\ufeff${SEMICOLON_CSV.replaceAll(';', '\t')}`, 'utf16le')],
])('a CSV file with %s reads like a clean one', async ([, content], { server }) => {
  expect((await parseContent(server, 'csv', content)).text).toBe(CLEAN_CSV);
});

test.for([
  ['one accented word', 'Résumé of the quarter'],
  ['one currency sign', 'The total is 40 € for the whole team.'],
  ['one apostrophe', 'It’s ready for the review.'],
  ['an accent after a long ASCII start', `${'Plain text. '.repeat(25_000)}Café`],
])('UTF-8 text with %s is kept', async ([, content], { server }) => {
  expect((await parseContent(server, 'text', content)).text.slice(-40)).toBe(content.slice(-40));
});

test('a title above the header does not hide the delimiter', async ({ server }) => {
  expect((await parseContent(server, 'csv', `Precios\r\n\r\n${SEMICOLON_CSV}`)).text).toBe(
    `Precios\n${CLEAN_CSV}`,
  );
});

test('scripts, remote images and links to this server are removed', async ({ server }) => {
  const markdown =
    '[a](javascript:alert(1)) [b](/api/me) ![c](https://acme.example/c.png)<script>alert(1)</script>';
  expect((await parseContent(server, 'markdown', markdown)).html).toBe(
    '<p><a>a</a> <a>b</a> </p>\n',
  );
});

test('the page forbids scripts, remote loads and foreign frames', async ({ admin }) => {
  const { headers } = await fetchPreview(admin, 'a.bin', '\0');
  expect(headers.get('content-security-policy')).toContain(
    "default-src 'none'; frame-ancestors 'self'",
  );
});

test('the details page is escaped, translated and themed', async ({ admin }) => {
  const html = await (
    await fetchPreview(admin, '<b>.bin', '\0', { locale: 'es', theme: 'dark' })
  ).text();
  expect(html).toContain('&lt;b&gt;.bin</h1>');
  expect(html).toMatch(/href="\/api\/file-links\/.+">Descargar/);
  expect(html).toContain('color-scheme: dark');
});

test.for([
  ['report.docx', '<p>Quarterly report</p>', () => buildDocx('Quarterly report')],
  ['long.csv', 'only part of it is shown', () => 'a,b\n'.repeat(1001)],
  ['empty.txt', 'no text to show', () => ''],
  ['truncated.docx', 'is damaged', () => buildDocx('Text').slice(0, -60)],
  ['truncated.pdf', 'is damaged', () => '%PDF-1.4\n1 0 obj'],
  ['locked.xlsx', 'protected by a password', () => COMPOUND_FILE],
  [
    'locked.pdf',
    'protected by a password',
    () => String(buildPdf(['Text'])).replace('/Root', `${PDF_ENCRYPTION} /Root`),
  ],
])('the preview of %s contains "%s"', async ([name, expectedText, buildContent], { server }) => {
  const path = await writeSample(server, buildContent());
  const file = { name, mimeType: await detectMimeType(path, name), sizeBytes: 1, source: { path } };
  expect(await renderPreview(file, '/download', { locale: 'en', theme: 'light' })).toContain(
    expectedText,
  );
});
