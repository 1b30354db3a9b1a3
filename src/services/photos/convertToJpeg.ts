import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

// The largest size that the server stores.
const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.85;

/** Writes a JPEG of at most MAX_EDGE_PIXELS a side to the cache directory, and returns its URI. */
export async function convertToJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The picker's own dimensions can be zero, so they are read from the decoded image.
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > MAX_EDGE_PIXELS) {
    context.resize(
      image.width > image.height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS },
    );
    image.release();
    image = await context.renderAsync();
  }
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return jpeg.uri;
}
