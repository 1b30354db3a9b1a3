import { Button } from '../../../components/Button';
import { useRequireSignIn } from '../../../hooks/useRequireSignIn';

interface SendActivityButtonProps {
  activityId: string;
}

export function SendActivityButton({ activityId }: SendActivityButtonProps) {
  const requireSignIn = useRequireSignIn();

  return (
    <Button
      icon="send-outline"
      label="Send to someone"
      variant="secondary"
      onPress={() => requireSignIn({ name: 'SendActivity', params: { activityId } })}
    />
  );
}
