import { z } from 'zod';

export const storedTokensSchema = z.object({
  userId: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
});

export type StoredTokens = z.infer<typeof storedTokensSchema>;

export interface TokenStore {
  load: () => Promise<StoredTokens | null>;
  save: (tokens: StoredTokens) => Promise<void>;
  clear: () => Promise<void>;
}
