import { CampaignBanner } from '../../components/CampaignBanner';
import { Screen } from '../../components/Screen';
import { ShareButton } from '../../components/ShareButton';
import { useCampaign } from '../../hooks/useCuration';
import type { RootScreenProps } from '../../navigation/types';
import { CollectionList } from './components/CollectionList';

export function CampaignScreen({ route }: RootScreenProps<'Campaign'>) {
  const campaignQuery = useCampaign(route.params.campaignId);

  return (
    <Screen
      title="In season"
      actions={
        campaignQuery.isSuccess && (
          <ShareButton
            kind="campaigns"
            targetId={campaignQuery.data.id}
            title={campaignQuery.data.title}
          />
        )
      }
    >
      <CollectionList
        query={campaignQuery}
        removedTitle="This collection is no longer available"
        renderHeading={(campaign) => <CampaignBanner campaign={campaign} />}
      />
    </Screen>
  );
}
