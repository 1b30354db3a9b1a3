import { useNavigation } from '@react-navigation/native';

import { IconButton } from './IconButton';

export interface BackButtonProps {
  kind?: 'back' | 'close';
  /** Defaults to leaving the screen. */
  onPress?: () => void;
}

export function BackButton({ kind = 'back', onPress }: BackButtonProps) {
  const navigation = useNavigation();

  return (
    <IconButton
      icon={kind === 'back' ? 'chevron-left' : 'close'}
      label={kind === 'back' ? 'Back' : 'Close'}
      onPress={onPress ?? (() => navigation.goBack())}
    />
  );
}
