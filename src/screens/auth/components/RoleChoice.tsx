import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { ChosenRole } from '../../../contexts/SignInFlowContext';
import { useIsNarrowForText } from '../../../hooks/useIsNarrowForText';
import { createStyles, radii, spacing } from '../../../theme';

interface RoleChoiceProps {
  value: ChosenRole;
  onChange: (role: ChosenRole) => void;
}

const roleOptions = [
  { role: 'family', icon: 'account-heart-outline', title: 'Family', hint: 'Find things to do' },
  { role: 'provider', icon: 'storefront-outline', title: 'Provider', hint: 'List my activities' },
] as const;

export function RoleChoice({ value, onChange }: RoleChoiceProps) {
  const styles = useStyles();
  const isStacked = useIsNarrowForText();

  return (
    <View role="radiogroup" aria-label="Account type" style={styles.group}>
      {roleOptions.map(({ role, icon, title, hint }) => {
        const isSelected = role === value;
        const titleColor = isSelected ? 'onPrimaryTint' : 'text';
        return (
          <Touchable
            key={role}
            role="radio"
            aria-label={`${title}, ${hint}`}
            aria-checked={isSelected}
            onPress={() => onChange(role)}
            style={[styles.option, isStacked && styles.stacked, isSelected && styles.selected]}
          >
            <Icon name={icon} color={titleColor} />
            <View style={styles.texts}>
              <Text variant="label" weight="semibold" color={titleColor}>
                {title}
              </Text>
              <Text variant="caption" color={isSelected ? 'onPrimaryTint' : 'textSecondary'}>
                {hint}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.chipBorder,
    borderRadius: radii.tile,
    backgroundColor: colors.card,
  },
  stacked: { flexBasis: '100%' },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  texts: { flex: 1 },
}));
