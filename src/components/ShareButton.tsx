import { useServices } from '../contexts/ServicesContext';
import type { LinkKind } from '../navigation/links';
import { IconButton } from './IconButton';
import { useShowToast } from './Toast';

interface ShareButtonProps {
  kind: LinkKind;
  targetId: string;
  title: string;
}

/** Opens the system share sheet with the https link, which the API server also serves as a page. */
export function ShareButton({ kind, targetId, title }: ShareButtonProps) {
  const { apiUrl, shareLink } = useServices();
  const showToast = useShowToast();

  function openShareSheet() {
    const url = `${apiUrl.replace(/\/+$/, '')}/links/${kind}/${targetId}`;
    shareLink({ title, url }).catch(() => showToast('We couldn’t share that. Try again.', 'error'));
  }

  return <IconButton icon="share-variant-outline" label="Share" onPress={openShareSheet} />;
}
