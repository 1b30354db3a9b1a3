import { GuestState } from '../../components/GuestState';
import { ListGroup } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import { useAuth } from '../../contexts/AuthContext';
import { AppearanceRow } from './components/AppearanceRow';
import { SignOutRow } from './components/SignOutRow';

export function ProfileScreen() {
  const { isSignedIn } = useAuth();

  return (
    <Screen title="Profile" largeTitle scrollable>
      {!isSignedIn && (
        <GuestState
          compact
          title="Make it yours"
          message="Save your favorites and keep your family’s details in one place. It’s free."
        />
      )}
      <ListGroup>
        <AppearanceRow />
        {isSignedIn && <SignOutRow />}
      </ListGroup>
    </Screen>
  );
}
