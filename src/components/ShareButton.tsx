import { type ShareTarget, useShareLink } from '../hooks/useShareLink';
import { IconButton } from './IconButton';

export function ShareButton(target: ShareTarget) {
  const shareLink = useShareLink();

  return (
    <IconButton icon="share-variant-outline" label="Share" onPress={() => shareLink(target)} />
  );
}
