import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Roster } from '../../api';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SectionHeader } from '../../components/SectionHeader';
import { TextField } from '../../components/TextField';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useSetCheckIn } from '../../hooks/useRoster';
import { useShareLink } from '../../hooks/useShareLink';
import { spacing, stateImages } from '../../theme';
import { RosterRow } from './RosterRow';
import { findEntries, formatFamilyCount } from './rosterTexts';
import { SessionCard } from './SessionCard';

interface RosterListProps {
  roster: Roster;
  notice: ReactNode;
  onRefresh: () => Promise<unknown>;
  onSelectBooking: (bookingId: string) => void;
}

interface FamiliesHeaderProps {
  familyCount: number;
  /** Undefined while the search field is closed. */
  searchText: string | undefined;
  onChange: (searchText: string | undefined) => void;
}

export function RosterList({ roster, notice, onRefresh, onSelectBooking }: RosterListProps) {
  const [searchText, setSearchText] = useState<string>();
  const refreshControl = useRefreshControl(onRefresh);
  const setCheckIn = useSetCheckIn(roster.session.id);
  const entries = searchText ? findEntries(roster.entries, searchText) : roster.entries;
  const hasBookings = roster.entries.length > 0;

  return (
    <FlashList
      data={entries}
      keyExtractor={(entry) => entry.bookingId}
      renderItem={({ item, index }) => (
        <RosterRow
          entry={item}
          isFirst={index === 0}
          isLast={index === entries.length - 1}
          onPress={() => onSelectBooking(item.bookingId)}
          onCheckInChange={setCheckIn}
        />
      )}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {notice}
          {searchText === undefined && <SessionCard roster={roster} />}
          {hasBookings && (
            <FamiliesHeader
              familyCount={roster.familyCount}
              searchText={searchText}
              onChange={setSearchText}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        hasBookings ? (
          <EmptyState
            compact
            image={stateImages.noResults}
            title="No one by that name"
            message="Try a grown-up’s or a child’s first name."
          />
        ) : (
          <NoBookingsState roster={roster} />
        )
      }
    />
  );
}

function FamiliesHeader({ familyCount, searchText, onChange }: FamiliesHeaderProps) {
  const isSearching = searchText !== undefined;

  return (
    <>
      <SectionHeader
        title={formatFamilyCount(familyCount)}
        action={
          isSearching
            ? { label: 'Done', onPress: () => onChange(undefined) }
            : { label: 'Find', icon: 'magnify', onPress: () => onChange('') }
        }
      />
      {isSearching && (
        <TextField
          label="Find a family"
          hideLabel
          placeholder="Family or child’s name"
          icon="magnify"
          autoFocus
          autoCorrect={false}
          returnKeyType="search"
          value={searchText}
          onChangeText={onChange}
        />
      )}
    </>
  );
}

function NoBookingsState({ roster: { session } }: Pick<RosterListProps, 'roster'>) {
  const shareLink = useShareLink();
  const target = { targetId: session.activityId, title: session.activityTitle };

  if (!session.isEditable) {
    return <EmptyState compact image={stateImages.noBookings} title="No one booked this session" />;
  }
  return (
    <EmptyState
      compact
      image={stateImages.noBookings}
      title="No bookings yet"
      message="Families appear here as soon as they book."
    >
      <Button
        label="Share this activity"
        icon="share-variant-outline"
        variant="tinted"
        onPress={() => shareLink({ kind: 'activities', ...target })}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xxxl },
  header: { gap: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
