import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  type AppleAuthenticationCredential,
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import { Platform, StyleSheet } from 'react-native';

import type { AppleSignInRequest } from '../../api';
import { radii, sizes, useTheme } from '../../theme';
import type { AppleButtonProps, AppleSignIn } from './types';

function AppleButton({ onPress }: AppleButtonProps) {
  const { scheme } = useTheme();
  const { WHITE, WHITE_OUTLINE } = AppleAuthenticationButtonStyle;

  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={scheme === 'dark' ? WHITE : WHITE_OUTLINE}
      cornerRadius={radii.button}
      onPress={onPress}
      style={styles.button}
    />
  );
}

function convertToRequest(credential: AppleAuthenticationCredential): AppleSignInRequest {
  const { identityToken, authorizationCode, fullName } = credential;
  if (!identityToken || !authorizationCode) {
    throw new Error('Apple credential has no identityToken or no authorizationCode');
  }
  const name = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ');
  return { identityToken, authorizationCode, fullName: name || null };
}

async function requestCredential(nonce: string): Promise<AppleSignInRequest | null> {
  const requestedScopes = [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL];
  try {
    return convertToRequest(await signInAsync({ nonce, requestedScopes }));
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED') {
      return null;
    }
    throw error;
  }
}

export const nativeAppleSignIn: AppleSignIn | null =
  Platform.OS === 'ios' ? { Button: AppleButton, requestCredential } : null;

const styles = StyleSheet.create({
  button: { height: sizes.control },
});
