import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '../Touchable';
import { PhotoOrderSheet } from './PhotoOrderSheet';
import { CoverBadge, PhotoTile } from './PhotoTiles';

interface UploadedPhotosProps {
  urls: string[];
  /** The local file to show in place of a URL, keyed by that URL. */
  localUris: Record<string, string>;
  hasCover: boolean;
  onChange: (urls: string[]) => void;
}

/** Tiles that the user can remove and reorder. */
export function UploadedPhotos({ urls, localUris, hasCover, onChange }: UploadedPhotosProps) {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  function movePhoto(sourceIndex: number, targetIndex: number) {
    const reorderedUrls = [...urls];
    reorderedUrls.splice(targetIndex, 0, ...reorderedUrls.splice(sourceIndex, 1));
    onChange(reorderedUrls);
    setSelectedIndex(null);
  }

  return (
    <>
      {urls.map((url, photoIndex) => (
        <PhotoTile
          key={url}
          uri={localUris[url] ?? url}
          name={`photo ${photoIndex + 1}`}
          onRemove={() => onChange(urls.filter((otherUrl) => otherUrl !== url))}
        >
          {hasCover && photoIndex === 0 && <CoverBadge />}
          {urls.length > 1 && (
            <Touchable
              aria-label={`Move photo ${photoIndex + 1}`}
              onPress={() => setSelectedIndex(photoIndex)}
              style={StyleSheet.absoluteFill}
            />
          )}
        </PhotoTile>
      ))}
      {selectedIndex !== null && (
        <PhotoOrderSheet
          photoIndex={selectedIndex}
          photoCount={urls.length}
          hasCover={hasCover}
          onMove={(targetIndex) => movePhoto(selectedIndex, targetIndex)}
          onClose={() => setSelectedIndex(null)}
        />
      )}
    </>
  );
}
