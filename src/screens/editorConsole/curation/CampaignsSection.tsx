import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { EditorCampaign } from '../../../api';
import { ActivityCardsSkeleton } from '../../../components/activity/ActivityCard';
import { CampaignBanner } from '../../../components/CampaignBanner';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useEditorCampaigns } from '../../../hooks/useEditorCuration';
import { spacing, stateImages } from '../../../theme';
import { OFFLINE_MESSAGE } from '../components/CommandButton';
import { useConfirmation } from '../components/useConfirmation';
import { buildDeletionConfirmation, describeWindow } from './curationTexts';
import { DeleteButton } from './DeleteButton';
import { WindowStatePill } from './WindowStatePill';

interface CampaignCardProps {
  campaign: EditorCampaign;
  onDelete: () => void;
}

export function CampaignsSection() {
  const campaignsQuery = useEditorCampaigns();
  const { requestConfirmation, dialog } = useConfirmation();

  return (
    <>
      <PagedList
        query={campaignsQuery}
        offlineMessage={OFFLINE_MESSAGE}
        skeleton={<ActivityCardsSkeleton />}
        renderItem={(campaign) => (
          <CampaignCard
            campaign={campaign}
            onDelete={() =>
              requestConfirmation(buildDeletionConfirmation('deleteCampaign', campaign))
            }
          />
        )}
        emptyState={
          <EmptyState
            image={stateImages.noActivities}
            title="No campaigns yet"
            message="Put the season’s favorites in a banner at the top of Home."
          />
        }
      />
      {dialog}
    </>
  );
}

function CampaignCard({ campaign, onDelete }: CampaignCardProps) {
  const navigation = useNavigation();

  return (
    <Card padding={spacing.sm}>
      <Touchable
        aria-label={`Edit ${campaign.title}`}
        onPress={() => navigation.navigate('CampaignEditor', { campaignId: campaign.id })}
      >
        <CampaignBanner campaign={{ ...campaign, activityCount: campaign.activityIds.length }} />
      </Touchable>
      <View style={styles.footer}>
        <View style={styles.window}>
          <WindowStatePill state={campaign.state} />
          <Text variant="caption" color="textSecondary">
            {describeWindow(campaign)}
          </Text>
        </View>
        <DeleteButton title={campaign.title} onPress={onDelete} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingBottom: spacing.xs,
  },
  window: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
