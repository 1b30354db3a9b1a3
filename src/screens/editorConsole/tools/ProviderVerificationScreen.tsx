import { useNavigation } from '@react-navigation/native';

import type { UnverifiedProvider } from '../../../api';
import { Avatar } from '../../../components/Avatar';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useUnverifiedProviders } from '../../../hooks/useEditorConsole';
import { stateImages } from '../../../theme';
import { formatAmount } from '../../../utils/price';
import { formatCount, joinDetails } from '../../../utils/text';
import { CommandButton, OFFLINE_MESSAGE } from '../components/CommandButton';
import { ConsoleCard, ConsoleCardsSkeleton } from '../components/ConsoleCard';
import { FactRow, InsetPanel } from '../components/InsetPanel';
import {
  type Confirmation,
  type RequestConfirmation,
  useConfirmation,
} from '../components/useConfirmation';
import { formatElapsedTime } from '../timestamps';

interface ProviderCardProps {
  provider: UnverifiedProvider;
  onConfirm: RequestConfirmation;
}

function buildVerificationConfirmation({ id, name }: UnverifiedProvider): Confirmation {
  return {
    command: 'verifyProvider',
    targetId: id,
    title: `Verify ${name}?`,
    message:
      'Families will see a verified badge, and what the business has earned can be paid out.',
    confirmLabel: 'Verify',
    successMessage: `${name} is verified`,
  };
}

export function ProviderVerificationScreen() {
  const providersQuery = useUnverifiedProviders();
  const { requestConfirmation, dialog } = useConfirmation();

  return (
    <Screen title="Providers to verify">
      <PagedList
        query={providersQuery}
        offlineMessage={OFFLINE_MESSAGE}
        skeleton={<ConsoleCardsSkeleton />}
        renderItem={(provider) => (
          <ProviderCard provider={provider} onConfirm={requestConfirmation} />
        )}
        emptyState={
          <EmptyState
            image={stateImages.moderationClear}
            title="Everyone is verified"
            message="New businesses will show up here."
          />
        }
      />
      {dialog}
    </Screen>
  );
}

function ProviderCard({ provider, onConfirm }: ProviderCardProps) {
  const navigation = useNavigation();
  const { id, name, description, phone, website, balances } = provider;
  const formatBalances = (field: 'owedCents' | 'upcomingCents') =>
    balances.map((balance) => formatAmount(balance[field], balance.currency)).join(' + ') ||
    'Nothing yet';

  return (
    <ConsoleCard>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={joinDetails(
          formatCount(provider.publishedActivityCount, 'activity', 'activities'),
          `Joined ${formatElapsedTime(provider.createdAt)}`,
        )}
        onPress={() => navigation.navigate('Provider', { providerId: id })}
      />
      {description ? (
        <Text variant="label" color="textSecondary" numberOfLines={3}>
          {description}
        </Text>
      ) : null}
      <InsetPanel>
        <FactRow label="Phone" value={phone ?? 'Not given'} />
        <FactRow label="Website" value={website ?? 'Not given'} />
        <FactRow label="Owed to them" value={formatBalances('owedCents')} />
        <FactRow label="Upcoming sales" value={formatBalances('upcomingCents')} />
      </InsetPanel>
      <CommandButton
        label="Verify"
        accessibilityLabel={`Verify ${name}`}
        icon="check-decagram-outline"
        variant="tinted"
        onPress={() => onConfirm(buildVerificationConfirmation(provider))}
      />
    </ConsoleCard>
  );
}
