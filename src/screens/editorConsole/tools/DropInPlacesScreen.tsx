import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardRowsSkeleton } from '../../../components/CardRowsSkeleton';
import { SelectField } from '../../../components/form/SelectField';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { QueryFallback } from '../../../components/QueryView';
import { useOperatorProviders } from '../../../hooks/useEditorConsole';
import type { RootScreenProps } from '../../../navigation/types';
import { spacing } from '../../../theme';
import { ManagedActivityList } from '../../business/activities/ManagedActivityList';

const TITLE = 'Drop-in places';

export function DropInPlacesScreen({ navigation }: RootScreenProps<'DropInPlaces'>) {
  const providersQuery = useOperatorProviders();
  const [chosenId, setChosenId] = useState<string>();
  const providers = providersQuery.data ?? [];
  const providerId = chosenId ?? providers[0]?.id;
  const createPlace = () => navigation.navigate('ActivityEditor', { providerId });

  if (!providerId) {
    return (
      <Screen title={TITLE} scrollable>
        <QueryFallback query={providersQuery} skeleton={<CardRowsSkeleton />} />
      </Screen>
    );
  }
  return (
    <Screen
      title={TITLE}
      actions={<IconButton icon="plus" label="New place" variant="primary" onPress={createPlace} />}
    >
      {providers.length > 1 && (
        <View style={styles.provider}>
          <SelectField
            label="Listed under"
            options={providers.map(({ id, name }) => ({ value: id, label: name }))}
            value={providerId}
            onChange={setChosenId}
          />
        </View>
      )}
      <ManagedActivityList key={providerId} providerId={providerId} onCreate={createPlace} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  provider: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
