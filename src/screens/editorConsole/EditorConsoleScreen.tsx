import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackButton } from '../../components/BackButton';
import { Button } from '../../components/Button';
import { LargeTitle } from '../../components/LargeTitle';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useModerationQueue } from '../../hooks/useEditorConsole';
import { useIsNarrowForText } from '../../hooks/useIsNarrowForText';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { formatNumber, joinDetails } from '../../utils/text';
import { CampaignsSection } from './curation/CampaignsSection';
import { ListsSection } from './curation/ListsSection';
import { QueueSection } from './queue/QueueSection';
import { ToolsMenu } from './tools/ToolsMenu';

type Section = 'queue' | 'lists' | 'campaigns';

const sectionTitles = { queue: 'Moderation', lists: 'Best-of lists', campaigns: 'Campaigns' };

export function EditorConsoleScreen({ navigation }: RootScreenProps<'EditorConsole'>) {
  const [section, setSection] = useState<Section>('queue');
  const queueQuery = useModerationQueue();
  const openCount = queueQuery.data?.pages[0]?.openCount ?? 0;
  const options = [
    { value: 'queue', label: joinDetails('Queue', openCount > 0 && formatNumber(openCount)) },
    { value: 'lists', label: 'Lists' },
    { value: 'campaigns', label: 'Campaigns' },
  ] as const;
  const footers = {
    queue: null,
    lists: (
      <Button label="New list" icon="plus" onPress={() => navigation.navigate('ListEditor')} />
    ),
    campaigns: (
      <Button
        label="New campaign"
        icon="plus"
        onPress={() => navigation.navigate('CampaignEditor')}
      />
    ),
  };

  return (
    <Screen
      header={
        <View style={styles.header}>
          <ConsoleTitle title={sectionTitles[section]} />
          <SegmentedControl
            label="Section"
            options={options}
            value={section}
            onChange={setSection}
          />
        </View>
      }
      footer={footers[section]}
    >
      {section === 'queue' && <QueueSection query={queueQuery} />}
      {section === 'lists' && <ListsSection />}
      {section === 'campaigns' && <CampaignsSection />}
    </Screen>
  );
}

function ConsoleTitle({ title }: { title: string }) {
  // Large text would break the large title inside a word.
  if (useIsNarrowForText()) {
    return <ScreenHeader title={title} actions={<ToolsMenu />} />;
  }
  return (
    <View style={styles.titleRow}>
      <BackButton />
      <View style={styles.title}>
        <LargeTitle overline="Editor Console" title={title} />
      </View>
      <ToolsMenu />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
