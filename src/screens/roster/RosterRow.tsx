import { View } from 'react-native';

import type { RosterEntry } from '../../api';
import { Avatar } from '../../components/Avatar';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsNarrowForText } from '../../hooks/useIsNarrowForText';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { CheckInChange } from '../../hooks/useRoster';
import { createStyles, radii, sizes, spacing } from '../../theme';
import { describeParty, getFamilyName } from './rosterTexts';

interface CheckInButtonProps {
  entry: RosterEntry;
  onCheckInChange: (change: CheckInChange) => void;
}

interface RosterRowProps extends CheckInButtonProps {
  /** The first and last rows draw the corners of the card that the rows form. */
  isFirst: boolean;
  isLast: boolean;
  onPress: () => void;
}

/** In points at the default text size. Below it, most names would wrap beside an avatar. */
const MIN_WIDTH_FOR_AVATAR = 340;

export function RosterRow({ entry, isFirst, isLast, onPress, onCheckInChange }: RosterRowProps) {
  const styles = useStyles();
  const isStacked = useIsNarrowForText();
  const showsAvatar = !useIsNarrowForText(MIN_WIDTH_FOR_AVATAR);
  const name = getFamilyName(entry);
  const party = describeParty(entry);

  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      {!isFirst && <Divider />}
      <View style={styles.content}>
        <View style={isStacked ? styles.column : styles.row}>
          <Touchable aria-label={`${name}, ${party}`} onPress={onPress} style={styles.family}>
            {showsAvatar && <Avatar name={name} photoUrl={entry.family?.avatarUrl} size={40} />}
            <View style={styles.titles}>
              <Text weight="medium">{name}</Text>
              <Text variant="caption" color="textMuted">
                {party}
              </Text>
            </View>
          </Touchable>
          <CheckInButton entry={entry} onCheckInChange={onCheckInChange} />
        </View>
        {entry.note ? <Notice tone="warning" message={entry.note} /> : null}
      </View>
    </View>
  );
}

function CheckInButton({ entry, onCheckInChange }: CheckInButtonProps) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const isCheckedIn = entry.checkedInAt !== null;

  function toggleCheckIn() {
    const checkedInAt = isCheckedIn ? null : new Date().toISOString();
    onCheckInChange({ bookingId: entry.bookingId, checkedInAt });
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={`Check in ${getFamilyName(entry)}`}
      aria-checked={isCheckedIn}
      disabled={!isOnline}
      onPress={toggleCheckIn}
      style={[styles.touchArea, isCheckedIn && styles.opaque]}
    >
      <View style={[styles.pill, isCheckedIn && styles.checkedPill]}>
        {isCheckedIn && <Icon name="check" size={16} color="success" />}
        <Text
          variant="label"
          weight="semibold"
          color={isCheckedIn ? 'success' : 'primary'}
          maxFontSizeMultiplier={1.4}
        >
          {isCheckedIn ? 'Here' : 'Check in'}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  segment: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  firstSegment: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastSegment: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  content: { gap: spacing.sm, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  column: { gap: spacing.sm },
  family: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  titles: { flex: 1 },
  touchArea: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  // "Here" is also a status, which must stay legible while the control is disabled offline.
  opaque: { opacity: 1 },
  pill: {
    minWidth: 88,
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.chipBorder,
    borderRadius: radii.pill,
  },
  checkedPill: { borderColor: colors.successTint, backgroundColor: colors.successTint },
}));
