import { MEGABYTE } from '@deskfolk/contract';
import { screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { documentPicker } from '../support/device';
import { injectFaults, listRequests } from '../support/memory-server';
import { file } from '../support/records';
import { pressButton, renderInPortal } from '../support/render-app';
import { database } from '../support/server-database';

async function uploadDocument(sizeBytes) {
  const document = new File(Paths.cache, 'footage.zip');
  document.write(new Uint8Array(sizeBytes));
  documentPicker.getDocumentAsync.mockResolvedValue({
    assets: [{ uri: document.uri, name: document.name }],
  });
  await renderInPortal('/files');
  await pressButton('Upload');
  await pressButton('Document');
}

test('a file of exactly 50 MB is uploaded', async () => {
  await uploadDocument(50 * MEGABYTE);
  expect(database.files.at(-1).name).toBe('footage.zip');
});

test('a file of 60 MB is refused without a request', async () => {
  await uploadDocument(60 * MEGABYTE);
  expect(screen.getByText('footage.zip is 60 MB. A file can be up to 50 MB.')).toBeOnTheScreen();
  expect(listRequests('uploadFile')).toEqual([]);
});

test('a PDF opens from its local copy', async () => {
  await renderInPortal(`/files/${file.id}`);
  expect(new File(screen.UNSAFE_getByType('Pdf').props.source.uri).exists).toBe(true);
});

test('a 413 shows the size message', async () => {
  injectFaults('uploadFile', 'file_too_large');
  await uploadDocument(MEGABYTE);
  expect(screen.getByText('This file is too large. The limit is 50 MB.')).toBeOnTheScreen();
});
