import { useState } from 'react';

import type { ActivityCard as Activity, EditorCampaign } from '../../../api';
import { ActivityCard } from '../../../components/activity/ActivityCard';
import { ActivityRail } from '../../../components/activity/ActivityRail';
import { CampaignBanner } from '../../../components/CampaignBanner';
import { LargeTitle } from '../../../components/LargeTitle';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import type { RootScreenProps } from '../../../navigation/types';
import { formatCount } from '../../../utils/text';

/** A form's unsaved values. */
export type CurationPreview = {
  title: string;
  description: string;
  activities: Activity[];
  /** Present for a campaign. */
  banner?: Pick<EditorCampaign, 'imageUrl' | 'endsOn'>;
};

const VIEW_OPTIONS = [
  { value: 'home', label: 'On Home' },
  { value: 'opened', label: 'Opened' },
] as const;

export function CurationPreviewScreen({ route }: RootScreenProps<'CurationPreview'>) {
  const { title, description, activities, banner } = route.params;
  const [view, setView] = useState<'home' | 'opened'>(banner ? 'opened' : 'home');
  const campaignBanner = banner && (
    <CampaignBanner campaign={{ ...banner, title, activityCount: activities.length }} />
  );

  return (
    <Screen title="Preview" subtitle="What families will see" scrollable>
      <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
      {view === 'home' ? (
        (campaignBanner ?? (
          <>
            <SectionHeader
              large
              title={title}
              action={{ label: 'See all', onPress: () => setView('opened') }}
            />
            <ActivityRail activities={activities} />
          </>
        ))
      ) : (
        <>
          {campaignBanner ?? (
            <LargeTitle
              overline={formatCount(activities.length, 'activity', 'activities')}
              title={title}
            />
          )}
          {description ? <Text color="textSecondary">{description}</Text> : null}
          {activities.map((activity) => (
            <ActivityCard key={activity.id} activity={activity} />
          ))}
        </>
      )}
      {activities.length === 0 && <Notice message="Go back and add activities to see them here." />}
    </Screen>
  );
}
