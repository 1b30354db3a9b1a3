import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { createStyles, radii, sizes, spacing, typography, useTheme } from '../theme';
import { formatNumber } from '../utils/text';
import { Field } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Leaves `label` to screen readers, where a heading or the placeholder names the field. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  icon?: IconName;
  trailing?: ReactNode;
  /** Shows a counter. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  icon,
  trailing,
  characterLimit,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={hideLabel ? undefined : label} hint={hint} error={error}>
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <View style={styles.row}>
          {icon && <Icon name={icon} size={22} color="textMuted" />}
          <TextInput
            aria-label={label}
            keyboardAppearance={scheme}
            maxFontSizeMultiplier={2}
            placeholderTextColor={colors.textMuted}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[styles.input, inputProps.multiline && styles.multilineInput]}
            {...inputProps}
          />
          {trailing}
        </View>
        {characterLimit !== undefined && (
          <CharacterCounter text={inputProps.value ?? ''} limit={characterLimit} />
        )}
      </View>
    </Field>
  );
}

function CharacterCounter({ text, limit }: { text: string; limit: number }) {
  const styles = useStyles();
  // The server counts code points; `text.length` would count an emoji twice.
  const characterCount = [...text].length;

  return (
    <Text
      variant="caption"
      color={characterCount > limit ? 'error' : 'textMuted'}
      align="right"
      style={styles.counter}
    >
      {formatNumber(characterCount)} / {formatNumber(limit)}
    </Text>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  // No lineHeight: iOS misaligns single-line input text that has one.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingHorizontal: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multilineInput: {
    minHeight: 112,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
  counter: { paddingBottom: spacing.md },
}));
