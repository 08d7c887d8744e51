import { fileRenameSchema, LIMITS, UPLOAD_FIELD_NAME } from '@deskfolk/contract';
import busboy, { type Busboy } from 'busboy';
import { noop } from 'es-toolkit';
import { rm } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { finished } from 'node:stream/promises';
import type { AppContext } from '../lib/context';
import { AppError, getErrorMessage, parseInput } from '../lib/errors';
import { type IncomingFile, writeIncomingFile } from '../modules/files/storage';

// busboy reports a file of exactly `fileSize` bytes as truncated.
const FORM_LIMITS = { files: 1, fields: 20, fieldSize: 2048, fileSize: LIMITS.uploadBytes + 1 };

export interface Upload {
  fields: Record<string, string>;
  file: IncomingFile;
}

function createFormError(cause: unknown): AppError {
  return new AppError(
    'invalid_input',
    `Expected multipart/form-data with one file in the field "${UPLOAD_FIELD_NAME}": ${getErrorMessage(cause)}`,
  );
}

function createFormParser({ headers }: IncomingMessage): Busboy {
  try {
    return busboy({ headers, defParamCharset: 'utf8', limits: FORM_LIMITS });
  } catch (error) {
    throw createFormError(error);
  }
}

/** Streams the request's file to disk and passes it on. The file is deleted unless it was moved. */
export async function receiveUpload<Result>(
  app: AppContext,
  request: IncomingMessage,
  handleUpload: (upload: Upload) => Promise<Result>,
): Promise<Result> {
  const parser = createFormParser(request);
  const fields: Upload['fields'] = {};
  let pendingFile: Promise<IncomingFile> | undefined;

  const parsing = new Promise<void>((resolve, reject) => {
    const rejectForm = (cause: unknown) => reject(createFormError(cause));
    parser.on('field', (name, value) => (fields[name] = value));
    parser.on('filesLimit', () => rejectForm('Received several files'));
    parser.on('file', (fieldName, content, { filename = '' }) => {
      content.on('error', noop);
      content.on('limit', () =>
        reject(new AppError('file_too_large', `The file exceeds ${LIMITS.uploadBytes} bytes.`)),
      );
      if (fieldName !== UPLOAD_FIELD_NAME) return rejectForm('Received a file in another field');
      pendingFile = writeIncomingFile(app, filename, content);
      pendingFile.catch((error: unknown) => (parser.errored ? rejectForm(error) : reject(error)));
    });
    finished(request).catch(rejectForm);
    finished(request.pipe(parser)).then(resolve, rejectForm);
  });

  try {
    await parsing;
    const file = await pendingFile;
    if (!file) throw createFormError('Received no file');
    const { name } = parseInput(fileRenameSchema, { name: fields.name ?? file.name });
    return await handleUpload({ fields, file: { ...file, name } });
  } finally {
    // Unlike `pipeline`, this keeps the connection open, so that the client receives the error.
    request.unpipe(parser).resume();
    parser.destroy();
    const file = await pendingFile?.catch(noop);
    if (file) await rm(file.path, { force: true });
  }
}
