import { useNavigation } from '@react-navigation/native';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';

export function InformationGroup() {
  const navigation = useNavigation();

  return (
    <ListGroup title="Puddlehop">
      <ListRow
        icon="file-document-outline"
        title="Terms"
        onPress={() => navigation.navigate('Legal', { document: 'terms' })}
      />
      <ListRow
        icon="shield-lock-outline"
        title="Privacy Policy"
        onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
      />
      <ListRow
        icon="information-outline"
        title="About and contact"
        onPress={() => navigation.navigate('About')}
      />
    </ListGroup>
  );
}
