import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import type { ProviderDashboard } from '../../../api';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { SectionHeader } from '../../../components/SectionHeader';
import { spacing, stateImages } from '../../../theme';
import { SessionRow } from '../sessions/SessionRow';

interface SessionsSectionProps {
  dashboard: ProviderDashboard;
}

export function SessionsSection({ dashboard }: SessionsSectionProps) {
  const navigation = useNavigation();
  const hasSessionToday = dashboard.todaySessions.length > 0;
  const sessions = hasSessionToday ? dashboard.todaySessions : dashboard.nextSessions;

  return (
    <>
      <SectionHeader
        title={hasSessionToday ? 'Today’s sessions' : 'Next sessions'}
        action={{
          label: 'See all',
          accessibilityLabel: 'See all sessions',
          onPress: () => navigation.navigate('OwnSessions'),
        }}
      />
      <Card style={styles.card}>
        {sessions.map((session) => (
          <SessionRow key={session.id} session={session} hideDay={hasSessionToday} />
        ))}
        {sessions.length === 0 && (
          <EmptyState compact image={stateImages.noBookings} title="Nothing scheduled">
            <Button
              label="Add dates to an activity"
              variant="secondary"
              onPress={() => navigation.navigate('Tabs', { screen: 'Activities' })}
            />
          </EmptyState>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
