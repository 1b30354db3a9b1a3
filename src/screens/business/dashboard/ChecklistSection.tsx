import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { ProviderChecklist } from '../../../api';
import { Button } from '../../../components/Button';
import { IconCircle } from '../../../components/IconCircle';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { useOwnActivities } from '../../../hooks/useOwnListings';
import { spacing } from '../../../theme';
import { getPagedItems } from '../../../utils/paging';
import type { EditorStep } from '../../activityEditor/form/steps';
import { ProgressBar } from '../ProgressBar';

interface ChecklistSectionProps {
  checklist: ProviderChecklist;
}

const CHECKLIST_ITEMS = [
  {
    key: 'hasCompleteProfile',
    icon: 'storefront-outline',
    title: 'Complete your profile',
    hint: 'A description, and a phone or website',
  },
  {
    key: 'hasActivity',
    icon: 'shape-outline',
    title: 'Describe an activity',
    hint: 'What it is, who it’s for and the price',
  },
  {
    key: 'hasSchedule',
    icon: 'calendar-month-outline',
    title: 'Add your dates',
    hint: 'One session, or a whole term at once',
  },
  {
    key: 'hasPublishedActivity',
    icon: 'rocket-launch-outline',
    title: 'Publish it',
    hint: 'Families can find it right away',
  },
] as const;

/** Renders nothing once every item is done. */
export function ChecklistSection({ checklist }: ChecklistSectionProps) {
  const navigation = useNavigation();
  const openItem = useOpenChecklistItem(checklist);
  const doneCount = CHECKLIST_ITEMS.filter(({ key }) => checklist[key]).length;

  if (doneCount === CHECKLIST_ITEMS.length) {
    return null;
  }
  return (
    <>
      <View style={styles.progress}>
        <SectionHeader
          title="Get ready for families"
          trailing={
            <Text variant="label" color="textSecondary">
              {doneCount} of {CHECKLIST_ITEMS.length} done
            </Text>
          }
        />
        <ProgressBar value={doneCount} max={CHECKLIST_ITEMS.length} />
      </View>
      <ListGroup>
        {CHECKLIST_ITEMS.map(({ key, icon, title, hint }) =>
          checklist[key] ? (
            <ListRow
              key={key}
              leading={<IconCircle icon="check" tone="success" />}
              title={title}
              subtitle="Done"
            />
          ) : (
            <ListRow
              key={key}
              leading={<IconCircle icon={icon} tone="info" />}
              title={title}
              subtitle={hint}
              onPress={openItem[key]}
            />
          ),
        )}
      </ListGroup>
      {!checklist.hasActivity && (
        <Button
          label="Create your first activity"
          icon="plus"
          onPress={() => navigation.navigate('ActivityEditor')}
        />
      )}
    </>
  );
}

function useOpenChecklistItem({
  hasActivity,
}: ProviderChecklist): Record<keyof ProviderChecklist, () => void> {
  const navigation = useNavigation();
  const [latestDraft] = getPagedItems(useOwnActivities('draft').data);

  function continueActivity(step: EditorStep) {
    if (latestDraft) {
      navigation.navigate('ActivityEditor', { activityId: latestDraft.id, step });
    } else if (hasActivity) {
      navigation.navigate('Tabs', { screen: 'Activities' });
    } else {
      navigation.navigate('ActivityEditor');
    }
  }

  return {
    hasCompleteProfile: () => navigation.navigate('BusinessEditor'),
    hasActivity: () => continueActivity('basics'),
    hasSchedule: () => continueActivity('sessions'),
    hasPublishedActivity: () => continueActivity('publish'),
  };
}

const styles = StyleSheet.create({
  progress: { gap: spacing.md },
});
