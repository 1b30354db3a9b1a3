import Constants from 'expo-constants';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ListSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useLegalDocument } from '../../hooks/useLegalDocument';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { radii, spacing } from '../../theme';

const credits = [
  {
    title: 'GeoNames',
    subtitle: 'Cities and postal codes, adapted under CC BY 4.0',
    url: 'https://www.geonames.org/about.html',
  },
  {
    title: 'Base Adresse Nationale',
    subtitle: 'French postal codes, MIT License',
    url: 'https://adresse.data.gouv.fr',
  },
  {
    title: 'Fluent Emoji',
    subtitle: 'Illustrations © Microsoft Corporation, MIT License',
    url: 'https://github.com/microsoft/fluentui-emoji/blob/main/LICENSE',
  },
  {
    title: 'Fredoka and Inter',
    subtitle: 'Typefaces © their project authors, SIL Open Font License',
    url: 'https://openfontlicense.org',
  },
];

export function AboutScreen() {
  const openUrl = useOpenUrl();
  const termsQuery = useLegalDocument('terms');

  return (
    <Screen title="About" scrollable>
      <View style={styles.brand}>
        <Image
          source={require('../../../assets/brand/icon.png')}
          accessibilityLabel=""
          style={styles.logo}
        />
        <Text variant="title">Puddlehop</Text>
        <Text variant="label" color="textMuted">
          Version {Constants.expoConfig?.version}
        </Text>
      </View>
      <QueryView query={termsQuery} compact skeleton={<ListSkeleton rowCount={1} />}>
        {({ contactEmail }) => (
          <ListGroup title="Contact">
            <ListRow
              icon="email-outline"
              title="Email us"
              subtitle={contactEmail}
              onPress={() => openUrl(`mailto:${contactEmail}`, 'No email app is set up.')}
            />
          </ListGroup>
        )}
      </QueryView>
      <ListGroup title="Credits">
        {credits.map(({ url, ...rowProps }) => (
          <ListRow
            key={url}
            {...rowProps}
            trailing={<Icon name="open-in-new" size={20} color="textMuted" />}
            onPress={() => openUrl(url)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', paddingVertical: spacing.lg },
  logo: { width: 88, height: 88, marginBottom: spacing.md, borderRadius: radii.card },
});
