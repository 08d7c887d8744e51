import { readdir } from 'node:fs/promises';
import { strToU8, zipSync } from 'fflate';
import { mapValues } from 'es-toolkit';

export function uploadFile(user, name, content, fields = {}) {
  return user.callRoute('uploadFile', { body: { file: new File([content], name), ...fields } });
}

/** Uploads bytes in no known format, for which no parser process starts. */
export function uploadBinaryFile(user, fields) {
  return uploadFile(user, 'data.bin', Buffer.from([0, 1, 2]), fields);
}

/** Counts the files on disk that belong to `portal` or to an upload in progress. */
export async function countStoredFiles(server, portal) {
  const paths = await readdir(server.environment.FILES_DIR, { recursive: true });
  return paths.filter((path) => new RegExp(`^(incoming|${portal.id})/`).test(path)).length;
}

const OPEN_XML = 'http://schemas.openxmlformats.org';
const RELATIONSHIPS = `${OPEN_XML}/officeDocument/2006/relationships`;

function buildOfficeFile(mainType, parts) {
  const contentType = `application/vnd.openxmlformats-officedocument.${mainType}.main+xml`;
  const contentTypes = `<Types xmlns="${OPEN_XML}/package/2006/content-types"><Override PartName="/${Object.keys(parts)[0]}" ContentType="${contentType}"/></Types>`;
  return zipSync(
    mapValues({ '[Content_Types].xml': contentTypes, ...parts }, (xml) => strToU8(xml)),
  );
}

export function buildDocx(text, paragraphCount = 1) {
  const paragraphs = `<w:p><w:r><w:t>${text}</w:t></w:r></w:p>`.repeat(paragraphCount);
  return buildOfficeFile('wordprocessingml.document', {
    'word/document.xml': `<w:document xmlns:w="${OPEN_XML}/wordprocessingml/2006/main"><w:body>${paragraphs}</w:body></w:document>`,
  });
}

export function buildXlsx(text) {
  const namespace = `xmlns="${OPEN_XML}/spreadsheetml/2006/main"`;
  return buildOfficeFile('spreadsheetml.sheet', {
    'xl/workbook.xml': `<workbook ${namespace} xmlns:r="${RELATIONSHIPS}"><sheets><sheet name="Costs" sheetId="1" r:id="rId1"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="rId1" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`,
    'xl/worksheets/sheet1.xml': `<worksheet ${namespace}><sheetData><row r="1"><c r="A1" t="inlineStr"><is><t>${text}</t></is></c></row></sheetData></worksheet>`,
  });
}

export function buildPptx(text) {
  return buildOfficeFile('presentationml.presentation', {
    'ppt/slides/slide1.xml': `<sld xmlns:a="${OPEN_XML}/drawingml/2006/main"><a:p><a:r><a:t>${text}</a:t></a:r></a:p></sld>`,
  });
}
