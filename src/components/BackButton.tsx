import { useIsFocused, useNavigation } from '@react-navigation/native';

import { useAndroidBack } from '../hooks/useAndroidBack';
import { IconButton } from './IconButton';

export interface BackButtonProps {
  kind?: 'back' | 'close';
  /** Defaults to leaving the screen. Android's back button calls it too. */
  onPress?: () => void;
}

export function BackButton({ kind = 'back', onPress }: BackButtonProps) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useAndroidBack(isFocused ? onPress : undefined);

  return (
    <IconButton
      icon={kind === 'back' ? 'chevron-left' : 'close'}
      label={kind === 'back' ? 'Back' : 'Close'}
      onPress={onPress ?? (() => navigation.goBack())}
    />
  );
}
