import { useNavigation } from '@react-navigation/native';

import type { BookedProvider } from '../../../api';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { useAuth } from '../../../contexts/AuthContext';
import { useOpenConversation } from '../../../hooks/useOpenConversation';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { buildPhoneUrl } from '../../provider/phoneUrl';

interface ProviderContactProps {
  provider: BookedProvider;
}

export function ProviderContact({ provider: { id, ownerId, name, phone } }: ProviderContactProps) {
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const openConversation = useOpenConversation();
  const { userId } = useAuth();

  return (
    <ListGroup title="Provider">
      <ListRow
        icon="storefront-outline"
        title={name}
        onPress={() => navigation.navigate('Provider', { providerId: id })}
      />
      {ownerId && ownerId !== userId ? (
        <ListRow
          icon="message-outline"
          title="Send a message"
          onPress={() => openConversation(ownerId)}
        />
      ) : null}
      {phone ? (
        <ListRow
          icon="phone-outline"
          title={`Call ${phone}`}
          onPress={() => openUrl(buildPhoneUrl(phone), 'This device can’t make calls.')}
        />
      ) : null}
    </ListGroup>
  );
}
