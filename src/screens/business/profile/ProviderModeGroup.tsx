import { useNavigation } from '@react-navigation/native';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { useAppMode } from '../../../contexts/AppModeContext';
import { useOwnProvider } from '../../../hooks/useOwnProvider';

/** The entry to provider mode on a family's Profile. */
export function ProviderModeGroup() {
  const navigation = useNavigation();
  const { setMode } = useAppMode();
  const provider = useOwnProvider().data;

  return (
    <ListGroup title="For providers">
      <ListRow
        icon="storefront-outline"
        title={provider ? 'Switch to provider view' : 'List your activities'}
        subtitle={provider?.name ?? 'Run classes or events? Reach families nearby'}
        onPress={() =>
          provider === null ? navigation.navigate('BusinessSetup') : setMode('provider')
        }
      />
    </ListGroup>
  );
}
