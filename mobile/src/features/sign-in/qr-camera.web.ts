import { prepareZXingModule } from 'barcode-detector';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

// By default expo-camera loads the decoder from a CDN.
prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });

export { CameraView, useCameraPermissions } from 'expo-camera';
