import { useNavigation } from '@react-navigation/native';

import { GuestState } from '../../components/GuestState';
import { ListGroup } from '../../components/ListGroup';
import { QueryView, StaleDataNotice } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useAuth } from '../../contexts/AuthContext';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { ProviderModeGroup } from '../business/profile/ProviderModeGroup';
import { EditorConsoleGroup } from '../editorConsole/EditorConsoleGroup';
import { RecentlyViewedRow } from '../recent/RecentlyViewedRow';
import { ProfileStats } from '../reviews/ProfileStats';
import { AccountGroup } from './components/AccountGroup';
import { ActivitiesGroup } from './components/ActivitiesGroup';
import { AppearanceRow } from './components/AppearanceRow';
import { FamilyCard } from './components/FamilyCard';
import { InformationGroup } from './components/InformationGroup';
import { NotificationsRow } from './components/NotificationsRow';
import { ProfileHeader, ProfileSkeleton } from './components/ProfileHeader';

export function ProfileScreen() {
  return useAuth().isSignedIn ? <UserProfile /> : <GuestProfile />;
}

function UserProfile() {
  const navigation = useNavigation();
  const userQuery = useCurrentUser();

  return (
    <Screen scrollable onRefresh={userQuery.refetch}>
      <QueryView query={userQuery} compact skeleton={<ProfileSkeleton />}>
        {(user) => (
          <>
            <ProfileHeader user={user} />
            <StaleDataNotice query={userQuery} />
            <ProfileStats />
            <SectionHeader
              title="My family"
              action={{ label: 'Add a child', onPress: () => navigation.navigate('ChildEditor') }}
            />
            <FamilyCard user={user} />
          </>
        )}
      </QueryView>
      <EditorConsoleGroup />
      <ActivitiesGroup />
      <ProviderModeGroup />
      <ListGroup title="Preferences">
        <NotificationsRow />
        <AppearanceRow />
      </ListGroup>
      <InformationGroup />
      <AccountGroup email={userQuery.data?.email} />
    </Screen>
  );
}

function GuestProfile() {
  return (
    <Screen title="Profile" subtitle="Browsing as a guest" largeTitle scrollable>
      <GuestState
        compact
        title="Make it yours"
        message="Save your favorites and keep your family’s details in one place. It’s free."
      />
      <ListGroup title="Activities">
        <RecentlyViewedRow />
      </ListGroup>
      <ListGroup title="Preferences">
        <AppearanceRow />
      </ListGroup>
      <InformationGroup />
    </Screen>
  );
}
