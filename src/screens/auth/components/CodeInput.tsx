import { StyleSheet, TextInput, View } from 'react-native';

import { Field } from '../../../components/Field';
import { Text } from '../../../components/Text';
import { createStyles, radii, spacing, typography, useTheme } from '../../../theme';

interface CodeInputProps {
  value: string;
  error?: string;
  onChange: (code: string) => void;
}

export const CODE_LENGTH = 6;

/** Keeps the digits of `text`. Input that cannot extend `previousCode` replaces it. */
function extractCode(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  const isOverflow = digits.length > CODE_LENGTH && digits.startsWith(previousCode);
  return digits.slice(isOverflow ? previousCode.length : 0).slice(0, CODE_LENGTH);
}

/** One transparent input over six boxes, so that pasting and autofill work as in any field. */
export function CodeInput({ value, error, onChange }: CodeInputProps) {
  const styles = useStyles();
  const { scheme } = useTheme();

  return (
    <Field error={error}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, digitIndex) => (
            <View
              key={digitIndex}
              style={[
                styles.box,
                digitIndex === value.length && styles.current,
                Boolean(error) && styles.invalid,
              ]}
            >
              <Text variant="title" maxFontSizeMultiplier={1.3}>
                {value[digitIndex]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label="6-digit code"
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance={scheme}
          value={value}
          onChangeText={(text) => onChange(extractCode(text, value))}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.card,
  },
  current: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.error },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: colors.transparent, fontSize: typography.body.fontSize },
}));
