import { View } from 'react-native';

import { createStyles, radii, sizes, spacing } from '../../theme';
import { Field } from '../Field';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface PickerFieldProps {
  label: string;
  /** The chosen value as the user reads it. */
  text?: string;
  placeholder: string;
  icon?: IconName;
  hint?: string;
  error?: string;
  disabled?: boolean;
  onPress: () => void;
  /** Adds a clear button while there is a value. */
  onClear?: () => void;
}

/** Looks like a text field, and opens a chooser. */
export function PickerField({
  label,
  text,
  placeholder,
  icon = 'chevron-down',
  hint,
  error,
  disabled,
  onPress,
  onClear,
}: PickerFieldProps) {
  const styles = useStyles();
  const isClearable = text !== undefined && onClear !== undefined;

  return (
    <Field label={label} hint={hint} error={error}>
      <View style={[styles.box, Boolean(error) && styles.invalid]}>
        <Touchable
          aria-label={`${label}, ${text ?? placeholder}`}
          disabled={disabled}
          onPress={onPress}
          style={styles.button}
        >
          <Text color={text === undefined ? 'textMuted' : 'text'} style={styles.text}>
            {text ?? placeholder}
          </Text>
          {!isClearable && <Icon name={icon} size={20} color="textMuted" />}
        </Touchable>
        {isClearable && (
          <IconButton
            icon="close"
            label={`Clear ${label.toLowerCase()}`}
            variant="plain"
            disabled={disabled}
            onPress={onClear}
            style={styles.clearButton}
          />
        )}
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  button: {
    flex: 1,
    minHeight: sizes.control - 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  text: { flex: 1 },
  clearButton: { marginRight: spacing.xs },
}));
