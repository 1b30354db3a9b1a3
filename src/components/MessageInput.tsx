import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { createStyles, sizes, spacing, typography, useTheme } from '../theme';
import { formatNumber } from '../utils/text';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface MessageInputProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  /** Longer text is kept, but cannot be sent. */
  characterLimit: number;
  canSend: boolean;
  leading?: ReactNode;
  onChangeText: (text: string) => void;
  onSend: () => void;
}

const COUNTER_THRESHOLD_RATIO = 0.9;
const MAX_INPUT_HEIGHT = 136;
const INPUT_PADDING = (sizes.touchTarget - typography.body.lineHeight) / 2;
const SEND_BUTTON_SIZE = 40;

/** A growing text field with a send button, for a screen's `footer`. */
export function MessageInput({
  label,
  characterLimit,
  canSend,
  leading,
  onSend,
  ...inputProps
}: MessageInputProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  // The server counts code points.
  const characterCount = [...inputProps.value.trim()].length;
  const isTooLong = characterCount > characterLimit;

  return (
    <>
      {characterCount >= characterLimit * COUNTER_THRESHOLD_RATIO && (
        <Text variant="caption" color={isTooLong ? 'error' : 'textMuted'} align="right">
          {isTooLong && 'Too long to send: '}
          {formatNumber(characterCount)} / {formatNumber(characterLimit)}
        </Text>
      )}
      <View style={styles.row}>
        {leading ? <View style={styles.leading}>{leading}</View> : null}
        <View style={[styles.box, isTooLong && styles.invalid]}>
          <TextInput
            multiline
            aria-label={label}
            placeholder={label}
            placeholderTextColor={colors.textMuted}
            keyboardAppearance={scheme}
            maxFontSizeMultiplier={2}
            style={styles.input}
            {...inputProps}
          />
          <IconButton
            icon="arrow-up"
            label="Send"
            variant="primary"
            size={SEND_BUTTON_SIZE}
            disabled={!canSend || isTooLong}
            onPress={onSend}
            style={styles.sendButton}
          />
        </View>
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  leading: { height: sizes.control, justifyContent: 'center' },
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingLeft: spacing.lg,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: sizes.control / 2,
  },
  invalid: { borderColor: colors.error },
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    maxHeight: MAX_INPUT_HEIGHT,
    // The margin keeps scrolled text off the border.
    marginVertical: (sizes.control - sizes.touchTarget) / 2 - 1,
    paddingTop: INPUT_PADDING,
    paddingBottom: INPUT_PADDING,
    paddingHorizontal: 0,
    color: colors.text,
  },
  sendButton: { margin: spacing.sm - 1 },
}));
