import type { ComponentType } from 'react';

import type { AppleSignInRequest } from '../../api';

export interface AppleButtonProps {
  onPress: () => void;
}

export interface AppleSignIn {
  Button: ComponentType<AppleButtonProps>;
  /** Shows Apple's sheet. Resolves to null when the user cancels it. */
  requestCredential: (nonce: string) => Promise<AppleSignInRequest | null>;
}
