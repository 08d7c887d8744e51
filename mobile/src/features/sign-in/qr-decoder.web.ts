import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

/** By default expo-camera loads the decoder from a CDN. */
export async function prepareQrDecoder(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });
}
