import { File } from 'expo-file-system';
import { handleRequest } from './memory-server';

/** Native transfers bypass `fetch`, so they are routed to the in-memory server separately. */
export function mockFileTransfers() {
  jest
    .spyOn(File.prototype, 'upload')
    .mockImplementation((url, { httpMethod, headers, parameters }) =>
      handleRequest(url, { method: httpMethod, headers, body: parameters }),
    );
  jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementation(async (url, destination, { headers }) => {
      const { status, body } = await handleRequest(url, { method: 'GET', headers });
      if (status !== 200) {
        throw new Error(`Unable to download a file: response has status ${status}`);
      }
      destination.write(body);
      return destination;
    });
}
