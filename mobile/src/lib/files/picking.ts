import { LIMITS } from '@deskfolk/contract';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { i18n } from '../i18n';
import { generateId } from '../ids';
import { showToast } from '../toast';
import { formatFileSize } from './file-size';
import { getFileSize } from './local-files';

const MAX_IMAGE_EDGE = 2048;
const MAX_PHOTO_EDGE = 512;
const JPEG_QUALITY = 0.8;
const COMPRESSIBLE_TYPE = /^image\/(jpeg|png|heic|heif)$/;

export interface PickedFile {
  id: string;
  uri: string;
  name: string;
  sizeBytes: number;
}

interface Asset {
  uri: string;
  name: string;
  mimeType?: string;
}

/** The library applies the EXIF orientation when it loads an image, so the result is upright. */
async function compressImage(asset: Asset, maxEdge: number): Promise<Asset> {
  const context = ImageManipulator.manipulate(asset.uri);
  const { width, height } = await context.renderAsync();
  if (Math.max(width, height) > maxEdge) {
    context.resize(width > height ? { width: maxEdge } : { height: maxEdge });
  }
  // JPEG would turn a PNG's transparent areas black.
  const isPng = asset.mimeType === 'image/png';
  const { uri } = await (
    await context.renderAsync()
  ).saveAsync({ format: isPng ? SaveFormat.PNG : SaveFormat.JPEG, compress: JPEG_QUALITY });
  if (isPng && (await getFileSize(uri)) >= (await getFileSize(asset.uri))) return asset;
  return { uri, name: asset.name.replace(/\.hei[cf]$/i, '.jpg') };
}

async function prepareAssets(assets: Asset[]): Promise<PickedFile[]> {
  const files: PickedFile[] = [];
  for (const asset of assets) {
    // An image that this device cannot decode is still a file worth sharing.
    const { uri, name } = COMPRESSIBLE_TYPE.test(asset.mimeType ?? '')
      ? await compressImage(asset, MAX_IMAGE_EDGE).catch(() => asset)
      : asset;
    const sizeBytes = await getFileSize(uri);
    if (sizeBytes <= LIMITS.uploadBytes) {
      files.push({ id: generateId('file'), uri, name, sizeBytes });
    } else {
      showToast({
        isError: true,
        message: i18n.t('files.tooLarge', {
          name,
          size: formatFileSize(sizeBytes),
          max: formatFileSize(LIMITS.uploadBytes),
        }),
      });
    }
  }
  return files;
}

async function selectImages(allowsMultipleSelection: boolean): Promise<Asset[]> {
  // The system's photo picker needs no permission.
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection,
  });
  return (assets ?? []).map(({ uri, fileName, mimeType }) => ({
    uri,
    mimeType,
    name: fileName ?? 'photo.jpg',
  }));
}

export async function pickDocuments(): Promise<PickedFile[]> {
  return prepareAssets((await getDocumentAsync({ multiple: true, base64: false })).assets ?? []);
}

export async function pickImages(): Promise<PickedFile[]> {
  return prepareAssets(await selectImages(true));
}

export async function pickProfilePhotoUri(): Promise<string | null> {
  const [asset] = await selectImages(false);
  return asset ? (await compressImage(asset, MAX_PHOTO_EDGE)).uri : null;
}
