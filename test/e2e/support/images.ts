const START_OF_IMAGE_LENGTH = 2;
// An APP1 segment with one tag: Orientation = 6, which means "rotate 90 degrees clockwise".
const EXIF_ROTATION_SEGMENT = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex',
);

/** A portrait photo as a phone stores it: landscape pixels with an EXIF rotation. */
export async function buildRotatedPhoto(page, storedSize) {
  const dataUrl = await page.evaluate(({ width, height }) => {
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const context = canvas.getContext('2d');
    context.fillStyle = 'orange';
    context.fillRect(0, 0, width / 2, height);
    return canvas.toDataURL('image/jpeg', 1);
  }, storedSize);
  const jpeg = Buffer.from(dataUrl.split(',')[1], 'base64');
  return {
    name: 'Showroom.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.concat([
      jpeg.subarray(0, START_OF_IMAGE_LENGTH),
      EXIF_ROTATION_SEGMENT,
      jpeg.subarray(START_OF_IMAGE_LENGTH),
    ]),
  };
}
