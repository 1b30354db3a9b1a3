import { useRef } from 'react';
import { Pressable, TextInput, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { createStyles, fontFamilies, spacing, typography, useTheme } from '../../../theme';

interface SearchInputProps {
  text: string;
  caption: string;
  autoFocus: boolean;
  onChange: (text: string) => void;
}

export function SearchInput({ text, caption, autoFocus, onChange }: SearchInputProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const inputRef = useRef<TextInput>(null);

  return (
    <>
      {/* Extends the input's touch area to the icon and the caption. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={styles.field}
      >
        <Icon name="magnify" />
        <View style={styles.texts}>
          <TextInput
            ref={inputRef}
            role="searchbox"
            aria-label="Search activities"
            placeholder="Search activities"
            placeholderTextColor={colors.textSecondary}
            value={text}
            onChangeText={onChange}
            autoFocus={autoFocus}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
            keyboardAppearance={scheme}
            maxFontSizeMultiplier={1.5}
            style={styles.input}
          />
          <Text variant="caption" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {caption}
          </Text>
        </View>
      </Pressable>
      {text !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          size={28}
          onPress={() => onChange('')}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  texts: { flex: 1 },
  input: {
    minHeight: typography.label.lineHeight,
    padding: 0,
    fontFamily: fontFamilies.semibold,
    fontSize: typography.label.fontSize,
    color: colors.text,
  },
}));
