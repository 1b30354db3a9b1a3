import { IconButton } from '../../../components/IconButton';
import { useIsOnline } from '../../../hooks/useIsOnline';

interface DeleteButtonProps {
  title: string;
  onPress: () => void;
}

export function DeleteButton({ title, onPress }: DeleteButtonProps) {
  const isOnline = useIsOnline();

  return (
    <IconButton
      icon="trash-can-outline"
      label={`Delete ${title}`}
      variant="plain"
      size={32}
      disabled={!isOnline}
      onPress={onPress}
    />
  );
}
