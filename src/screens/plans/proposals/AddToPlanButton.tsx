import { Button } from '../../../components/Button';
import { useRequireSignIn } from '../../../hooks/useRequireSignIn';

interface AddToPlanButtonProps {
  activityId: string;
}

export function AddToPlanButton({ activityId }: AddToPlanButtonProps) {
  const requireSignIn = useRequireSignIn();

  return (
    <Button
      label="Add to plan"
      icon="account-group-outline"
      variant="tinted"
      onPress={() => requireSignIn({ name: 'AddToPlan', params: { activityId } })}
    />
  );
}
