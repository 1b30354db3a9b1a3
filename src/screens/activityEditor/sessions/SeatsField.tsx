import { TextInput, View } from 'react-native';

import { Field } from '../../../components/Field';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { useIsNarrowForText } from '../../../hooks/useIsNarrowForText';
import { createStyles, fontFamilies, sizes, spacing, typography } from '../../../theme';
import { MAX_CAPACITY } from '../form/sessionRules';

interface SeatsFieldProps {
  subtitle: string;
  value: string;
  error?: string;
  autoFocus?: boolean;
  onChange: (value: string) => void;
}

const LABEL = 'Seats per session';

/** A stepper whose number can also be typed, since a hall has hundreds of seats. */
export function SeatsField({ subtitle, value, error, autoFocus, onChange }: SeatsFieldProps) {
  const styles = useStyles();
  const isStacked = useIsNarrowForText();
  const seatCount = Number.parseInt(value, 10) || 0;

  return (
    <Field error={error}>
      <View style={styles.row}>
        <View style={[styles.titles, isStacked && styles.stackedTitles]}>
          <Text weight="medium">{LABEL}</Text>
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        </View>
        <IconButton
          icon="minus"
          label="Fewer seats"
          variant="outlined"
          size={sizes.chip}
          disabled={seatCount <= 1}
          onPress={() => onChange(String(seatCount - 1))}
        />
        <TextInput
          aria-label={LABEL}
          value={value}
          keyboardType="number-pad"
          autoFocus={autoFocus}
          selectTextOnFocus
          maxFontSizeMultiplier={1.3}
          onChangeText={onChange}
          style={styles.input}
        />
        <IconButton
          icon="plus"
          label="More seats"
          variant="outlined"
          size={sizes.chip}
          disabled={seatCount >= MAX_CAPACITY}
          onPress={() => onChange(String(seatCount + 1))}
        />
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  titles: { flex: 1, paddingRight: spacing.sm },
  stackedTitles: { flexBasis: '100%', paddingBottom: spacing.sm },
  input: {
    width: sizes.control,
    minHeight: sizes.touchTarget,
    padding: 0,
    textAlign: 'center',
    fontFamily: fontFamilies.semibold,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
}));
