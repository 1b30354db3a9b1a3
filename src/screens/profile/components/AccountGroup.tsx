import { useNavigation } from '@react-navigation/native';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SignOutRow } from './SignOutRow';

interface AccountGroupProps {
  email?: string | null;
}

export function AccountGroup({ email }: AccountGroupProps) {
  const navigation = useNavigation();

  return (
    <ListGroup title="Account">
      {email ? <ListRow icon="email-outline" title="Email" subtitle={email} /> : null}
      <ListRow
        icon="shield-account-outline"
        title="Privacy and blocking"
        onPress={() => navigation.navigate('Privacy')}
      />
      <SignOutRow />
      <ListRow
        icon="trash-can-outline"
        title="Delete account"
        destructive
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </ListGroup>
  );
}
