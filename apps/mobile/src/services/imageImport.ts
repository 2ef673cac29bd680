import {
  exceedsMaxImageSide,
  type ImageFormat,
  imageFormatSchema,
  LIMITS,
} from '@nearbrush/protocol';
import { v4 as createUuid } from 'uuid';

import type { PickedImage } from '../device/types';
import type { Asset } from '../stores/records';
import { AppError, rethrowWithCode } from '../utils/appError';
import { detectImageFormat, IMAGE_HEADER_BYTE_COUNT } from '../utils/imageFormat';
import type { CoreContext } from './context';
import { waitUntilLibraryLoaded } from './lifecycle';
import { addFile, formatLocalUri } from './mediaFiles';

/** Resolves to undefined when the user cancels the system picker. */
export async function importFromLibrary(context: CoreContext): Promise<Asset | undefined> {
  const image = await context.device.imagePicker
    .pickImage()
    .catch(rethrowWithCode('import_unreadable'));
  return image && importImage(context, image);
}

/** Turns a temporary file into an imported asset. The temporary file is gone afterwards in any case. */
export async function importImage(context: CoreContext, image: PickedImage): Promise<Asset> {
  const { device, stores } = context;
  try {
    await waitUntilLibraryLoaded(context);
    const format = await readImageFormat(context, image.filePath);
    const sizeBytes = await device.fileStore.getFileSizeBytes(image.filePath);
    assertImportLimits(image, sizeBytes);

    const id = createUuid();
    const asset: Asset = {
      id,
      type: 'image',
      origin: 'imported',
      localUri: formatLocalUri(id, format),
      sizeBytes,
      width: image.width,
      height: image.height,
      createdAt: new Date().toISOString(),
      deleted: false,
      downloadPolicy: 'automatic',
    };
    await addFile(context, image.filePath, asset.localUri);
    stores.assets.saveRecords([asset]);
    await stores.flushWrites();
    return asset;
  } finally {
    await device.fileStore.deletePath(image.filePath);
  }
}

async function readImageFormat({ device }: CoreContext, filePath: string): Promise<ImageFormat> {
  const format = detectImageFormat(
    await device.fileStore.readFileHeader(filePath, IMAGE_HEADER_BYTE_COUNT),
  );
  if (!format) throw new AppError('import_unreadable', 'The file header matches no image format');
  const supportedFormat = imageFormatSchema.safeParse(format).data;
  if (!supportedFormat) {
    throw new AppError('import_format_unsupported', `Unsupported image format ${format}`, {
      format: format.toUpperCase(),
    });
  }
  return supportedFormat;
}

function assertImportLimits({ width, height }: PickedImage, sizeBytes: number) {
  if (sizeBytes > LIMITS.maxImportBytes) {
    throw new AppError(
      'import_file_too_large',
      `sizeBytes ${sizeBytes} exceeds ${LIMITS.maxImportBytes}`,
    );
  }
  if (width < 1 || height < 1)
    throw new AppError('import_unreadable', `Invalid image size ${width}x${height}`);
  if (exceedsMaxImageSide({ width, height })) {
    throw new AppError(
      'import_dimensions_too_large',
      `Image size ${width}x${height} exceeds ${LIMITS.maxImageSidePx} px`,
      { width, height },
    );
  }
}
