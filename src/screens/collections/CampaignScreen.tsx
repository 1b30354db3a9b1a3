import { CampaignBanner } from '../../components/CampaignBanner';
import { Screen } from '../../components/Screen';
import { useCampaign } from '../../hooks/useCuration';
import type { RootScreenProps } from '../../navigation/types';
import { CollectionList } from './components/CollectionList';

export function CampaignScreen({ route }: RootScreenProps<'Campaign'>) {
  const campaignQuery = useCampaign(route.params.campaignId);

  return (
    <Screen title="In season">
      <CollectionList
        query={campaignQuery}
        removedTitle="This collection is no longer available"
        renderHeading={(campaign) => <CampaignBanner campaign={campaign} />}
      />
    </Screen>
  );
}
