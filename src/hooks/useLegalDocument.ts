import { useQuery } from '@tanstack/react-query';

import type { LegalDocumentName } from '../api';
import { getLegalDocumentOptions } from '../api/@tanstack/react-query.gen';

export function useLegalDocument(document: LegalDocumentName) {
  return useQuery(getLegalDocumentOptions({ path: { document } }));
}
