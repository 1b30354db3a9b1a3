import type { PublicUser } from '../../../api';
import { Text } from '../../../components/Text';
import { UnblockButton } from '../components/UnblockButton';

interface BlockedBarProps {
  user: PublicUser;
}

export function BlockedBar({ user }: BlockedBarProps) {
  return (
    <>
      <Text variant="label" color="textSecondary" align="center">
        You blocked {user.displayName}. You can’t message each other.
      </Text>
      <UnblockButton user={user} />
    </>
  );
}
