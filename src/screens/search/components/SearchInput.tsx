import { TextInput, useWindowDimensions, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { MIN_WIDTH_FOR_TITLE_ROW, useIsNarrowForText } from '../../../hooks/useIsNarrowForText';
import { createStyles, fontFamilies, sizes, spacing, typography, useTheme } from '../../../theme';

interface SearchInputProps {
  text: string;
  caption: string;
  autoFocus: boolean;
  onChange: (text: string) => void;
}

const MAX_FONT_SCALE = 1.5;

export function SearchInput({ text, caption, autoFocus, onChange }: SearchInputProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const isNarrow = useIsNarrowForText(MIN_WIDTH_FOR_TITLE_ROW);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const captionHeight = typography.caption.lineHeight * fontScale;

  return (
    <>
      {!isNarrow && <Icon name="magnify" />}
      <View style={styles.texts}>
        <TextInput
          role="searchbox"
          aria-label="Search activities"
          placeholder={isNarrow ? 'Search' : 'Search activities'}
          placeholderTextColor={colors.textSecondary}
          value={text}
          onChangeText={onChange}
          autoFocus={autoFocus}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          // The input extends under the caption, so that a tap on either line focuses it.
          style={[styles.input, { paddingBottom: spacing.sm + captionHeight }]}
        />
        <View style={styles.caption}>
          <Text
            variant="caption"
            color="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {caption}
          </Text>
        </View>
      </View>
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
  texts: { flex: 1 },
  caption: { position: 'absolute', left: 0, right: 0, bottom: spacing.sm, pointerEvents: 'none' },
  input: {
    minHeight: sizes.control - spacing.xs,
    paddingTop: spacing.sm,
    paddingHorizontal: 0,
    fontFamily: fontFamilies.semibold,
    fontSize: typography.label.fontSize,
    color: colors.text,
  },
}));
