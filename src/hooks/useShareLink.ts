import { useShowToast } from '../components/Toast';
import { useServices } from '../contexts/ServicesContext';
import type { LinkKind } from '../navigation/links';

export interface ShareTarget {
  kind: LinkKind;
  targetId: string;
  title: string;
}

/** Returns a function that opens the system share sheet with the https link of a target. */
export function useShareLink(): (target: ShareTarget) => void {
  const { apiUrl, shareLink } = useServices();
  const showToast = useShowToast();

  return ({ kind, targetId, title }) => {
    const url = `${apiUrl.replace(/\/+$/, '')}/links/${kind}/${targetId}`;
    shareLink({ title, url }).catch(() => showToast('We couldn’t share that. Try again.', 'error'));
  };
}
