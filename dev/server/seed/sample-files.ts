import { crc32, deflateSync } from 'node:zlib';

/** A one-page PDF. `lines` must be ASCII. */
export function buildPdf(lines: string[]): Buffer {
  const showLines = lines.map((line) => `(${line.replace(/[()\\]/g, '\\$&')}) '`).join(' ');
  const pageContent = `BT /F1 16 Tf 28 TL 56 790 Td ${showLines} ET`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${pageContent.length} >>\nstream\n${pageContent}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
  ];
  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + crossReferences + trailer);
}

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const PNG_8_BIT_RGB = Buffer.from([8, 2, 0, 0, 0]);
const PNG_NO_FILTER = 0;

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function buildPngChunk(type: string, data: Buffer): Buffer {
  const typedData = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([encodeUint32(data.length), typedData, encodeUint32(crc32(typedData))]);
}

/** A square PNG with one vertical stripe for each RGB colour. */
export function buildStripedPng(size: number, colors: number[][]): Buffer {
  const pixels = Array.from(
    { length: size },
    (_value, x) => colors[Math.floor((x * colors.length) / size)] ?? [],
  );
  const row = Buffer.from([PNG_NO_FILTER, ...pixels.flat()]);
  return Buffer.concat([
    PNG_SIGNATURE,
    buildPngChunk('IHDR', Buffer.concat([encodeUint32(size), encodeUint32(size), PNG_8_BIT_RGB])),
    buildPngChunk('IDAT', deflateSync(Buffer.alloc(row.length * size, row))),
    buildPngChunk('IEND', Buffer.alloc(0)),
  ]);
}
