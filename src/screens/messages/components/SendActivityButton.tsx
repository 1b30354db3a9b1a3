import { IconButton } from '../../../components/IconButton';
import { useRequireSignIn } from '../../../hooks/useRequireSignIn';

interface SendActivityButtonProps {
  activityId: string;
}

export function SendActivityButton({ activityId }: SendActivityButtonProps) {
  const requireSignIn = useRequireSignIn();

  return (
    <IconButton
      icon="send-outline"
      label="Send to someone"
      onPress={() => requireSignIn({ name: 'SendActivity', params: { activityId } })}
    />
  );
}
