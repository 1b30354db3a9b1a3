import { View } from 'react-native';

import { MIN_WIDTH_FOR_TITLE_ROW, useIsNarrowForText } from '../hooks/useIsNarrowForText';
import { useVoiceOverAnnouncement } from '../hooks/useVoiceOverAnnouncement';
import { createStyles, radii, sizes, spacing, type Tone, toneColors, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NoticeProps {
  tone?: Tone;
  title?: string;
  message: string;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
}

const toneIcons: Record<Tone, IconName> = {
  neutral: 'information-outline',
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

// A longer label beside the message would squeeze it into a narrow column.
const MAX_INLINE_ACTION_LENGTH = 10;

export function Notice({
  tone = 'info',
  title,
  message,
  icon = toneIcons[tone],
  action,
}: NoticeProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  const isActionBelow =
    useIsNarrowForText() || (action?.label.length ?? 0) > MAX_INLINE_ACTION_LENGTH;
  const isNarrow = useIsNarrowForText(MIN_WIDTH_FOR_TITLE_ROW);
  // A narrow row has no room for both the icon and an action beside the message.
  const showsIcon = !action || isActionBelow || !isNarrow;
  useVoiceOverAnnouncement(tone === 'error' ? message : undefined);

  return (
    <View
      style={[
        styles.notice,
        tone === 'warning' && styles.warning,
        { backgroundColor: colors[background] },
      ]}
    >
      {showsIcon && <Icon name={icon} size={22} color={foreground} />}
      <View
        accessible
        role={tone === 'error' ? 'alert' : undefined}
        aria-live="polite"
        style={styles.texts}
      >
        {title ? (
          <Text variant="label" weight="semibold" color={foreground}>
            {title}
          </Text>
        ) : null}
        <Text variant={title ? 'caption' : 'label'} color={foreground}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable
          aria-label={action.label}
          onPress={action.onPress}
          style={[styles.action, isActionBelow && styles.actionBelow]}
        >
          <Text
            variant="label"
            weight="semibold"
            color={foreground}
            align="right"
            style={styles.actionLabel}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.tile,
  },
  warning: { borderWidth: 1, borderColor: colors.warningBorder },
  texts: { flex: 1 },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    maxWidth: '35%',
    justifyContent: 'center',
  },
  // The touch area overlaps the padding, so that the action sits close under the message.
  actionBelow: {
    width: '100%',
    maxWidth: '100%',
    marginTop: -spacing.lg,
    marginBottom: -spacing.sm,
  },
  actionLabel: { textDecorationLine: 'underline' },
}));
