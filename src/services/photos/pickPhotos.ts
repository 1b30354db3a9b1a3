import * as ImagePicker from 'expo-image-picker';

export type PhotoSource = 'camera' | 'library';

/** Opens the camera or the system's photo picker. Returns local URIs, none after a cancellation. */
export async function pickPhotos(
  source: PhotoSource,
  maxCount: number,
): Promise<string[] | 'denied'> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return 'denied';
  }
  // The system picker needs no permission: the app receives only the chosen photos.
  const result = await (source === 'camera'
    ? ImagePicker.launchCameraAsync({ mediaTypes: 'images' })
    : ImagePicker.launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
        orderedSelection: true,
      }));
  // The picker of older Android versions ignores selectionLimit.
  return (result.assets ?? []).slice(0, maxCount).map((asset) => asset.uri);
}
