import { type PropsWithChildren, useState } from 'react';

import { type PhotoSource, pickPhotos } from '../../services/photos/pickPhotos';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { PermissionHelp } from '../PermissionHelp';
import { Sheet } from '../Sheet';

interface PhotoSourceSheetProps extends PropsWithChildren {
  title: string;
  maxCount: number;
  onPick: (localUris: string[]) => void;
  onClose: () => void;
}

const unavailableMessages: Record<PhotoSource, string> = {
  camera: 'The camera isn’t available right now. Choose a photo from your library instead.',
  library: 'We couldn’t open that photo. Try again, or choose another one.',
};

/** Open while mounted. `children` are further rows. */
export function PhotoSourceSheet({
  title,
  maxCount,
  onPick,
  onClose,
  children,
}: PhotoSourceSheetProps) {
  const [failure, setFailure] = useState<'denied' | PhotoSource>();

  async function openSource(source: PhotoSource) {
    setFailure(undefined);
    const result = await pickPhotos(source, maxCount).catch(() => source);
    if (typeof result === 'string') {
      setFailure(result);
    } else if (result.length > 0) {
      onPick(result);
      onClose();
    }
  }

  return (
    <Sheet visible title={title} onClose={onClose}>
      {failure === 'denied' && (
        <PermissionHelp
          icon="camera-off-outline"
          title="Camera access is off"
          message="In Settings, allow Puddlehop to use the camera. You can still choose from your library."
        />
      )}
      {failure && failure !== 'denied' && (
        <Notice tone="error" message={unavailableMessages[failure]} />
      )}
      <ListGroup plain>
        <ListRow icon="camera-outline" title="Take a photo" onPress={() => openSource('camera')} />
        <ListRow
          icon="image-multiple-outline"
          title="Choose from library"
          onPress={() => openSource('library')}
        />
        {children}
      </ListGroup>
    </Sheet>
  );
}
