import { useNavigation } from '@react-navigation/native';

import type { ProviderProfile } from '../../../api';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { QueryView, StaleDataNotice } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { ListSkeleton } from '../../../components/Skeleton';
import { useAppMode } from '../../../contexts/AppModeContext';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useOwnProvider } from '../../../hooks/useOwnProvider';
import { AccountGroup } from '../../profile/components/AccountGroup';
import { AppearanceRow } from '../../profile/components/AppearanceRow';
import { InformationGroup } from '../../profile/components/InformationGroup';
import { NotificationsRow } from '../../profile/components/NotificationsRow';
import { PublicPageRow } from './PublicPageRow';

export function BusinessProfileScreen() {
  const navigation = useNavigation();
  const { setMode } = useAppMode();
  const providerQuery = useOwnProvider();
  const user = useCurrentUser().data;

  return (
    <Screen
      title="Profile"
      subtitle="Provider view"
      largeTitle
      scrollable
      onRefresh={providerQuery.refetch}
    >
      <StaleDataNotice query={providerQuery} />
      <QueryView query={providerQuery} compact skeleton={<ListSkeleton rowCount={2} />}>
        {(provider) => provider && <BusinessGroup provider={provider} />}
      </QueryView>
      <Button
        label="Switch to family view"
        icon="swap-horizontal"
        variant="tinted"
        onPress={() => setMode('family')}
      />
      <ListGroup title="Preferences">
        <ListRow
          icon="account-outline"
          title="Your name and photo"
          onPress={() => navigation.navigate('ProfileEditor')}
        />
        <NotificationsRow />
        <AppearanceRow />
      </ListGroup>
      <InformationGroup />
      <AccountGroup email={user?.email} />
    </Screen>
  );
}

function BusinessGroup({ provider }: { provider: ProviderProfile }) {
  const navigation = useNavigation();

  return (
    <ListGroup>
      <ListRow
        leading={<Avatar name={provider.name} size={48} />}
        title={provider.name}
        subtitle="Edit business profile"
        onPress={() => navigation.navigate('BusinessEditor')}
      />
      <PublicPageRow providerId={provider.id} />
      <ListRow
        icon="calendar-month-outline"
        title="Sessions and bookings"
        onPress={() => navigation.navigate('OwnSessions')}
      />
      <ListRow icon="chart-bar" title="Earnings" onPress={() => navigation.navigate('Earnings')} />
    </ListGroup>
  );
}
