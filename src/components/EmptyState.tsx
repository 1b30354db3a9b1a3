import { Image } from 'expo-image';
import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../theme';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  /** One of `stateImages`. */
  image: number;
  title: string;
  message?: string;
  /** A smaller picture, for a state that shares the screen with other content. */
  compact?: boolean;
}

/** On a shorter screen, the large picture would push the actions out of view. */
const MIN_HEIGHT_FOR_LARGE_IMAGE = 740;

/** A picture and a sentence; the children are the next actions. */
export function EmptyState({ image, title, message, compact, children }: EmptyStateProps) {
  const isShortScreen = useWindowDimensions().height < MIN_HEIGHT_FOR_LARGE_IMAGE;

  return (
    <View style={[styles.container, compact && styles.compactContainer]}>
      <Image
        source={image}
        accessibilityLabel=""
        contentFit="contain"
        style={[styles.image, (compact || isShortScreen) && styles.compactImage]}
      />
      <View style={styles.texts}>
        <Text role="heading" variant="heading" align="center" maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xxxl,
  },
  compactContainer: { flexGrow: 0, paddingVertical: spacing.sm },
  image: { width: 256, height: 192, alignSelf: 'center' },
  compactImage: { width: 176, height: 132 },
  texts: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  actions: { gap: spacing.md, paddingTop: spacing.sm },
});
