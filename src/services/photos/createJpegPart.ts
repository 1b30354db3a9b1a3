/** React Native's FormData streams the file at `uri` from this descriptor, in place of a Blob. */
export async function createJpegPart(uri: string): Promise<Blob> {
  return { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob;
}
