import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStyles, radii, spacing } from '../../theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Photo } from '../Photo';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const TILE_SIZE = 80;

interface PhotoTileProps extends PropsWithChildren {
  uri: string;
  name: string;
  onRemove: () => void;
}

/** A thumbnail with a remove button. `children` are drawn over the photo. */
export function PhotoTile({ uri, name, onRemove, children }: PhotoTileProps) {
  const styles = useStyles();

  return (
    <View>
      <View style={styles.tile}>
        <Photo url={uri} style={StyleSheet.absoluteFill} />
        {children}
      </View>
      <IconButton
        icon="close"
        label={`Remove ${name}`}
        size={26}
        onPress={onRemove}
        style={styles.remove}
      />
    </View>
  );
}

export function CoverBadge() {
  const styles = useStyles();

  return (
    <View style={styles.cover}>
      <Text variant="caption" weight="semibold" color="onPhoto" maxFontSizeMultiplier={1.3}>
        Cover
      </Text>
    </View>
  );
}

interface AddPhotoTileProps {
  disabled: boolean;
  onPress: () => void;
}

export function AddPhotoTile({ disabled, onPress }: AddPhotoTileProps) {
  const styles = useStyles();

  return (
    <Touchable
      aria-label="Add photos"
      disabled={disabled}
      onPress={onPress}
      style={[styles.tile, styles.add]}
    >
      <Icon name="camera-plus-outline" color="onPrimaryTint" />
      <Text variant="caption" weight="semibold" color="onPrimaryTint" maxFontSizeMultiplier={1.3}>
        Add
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radii.photo, overflow: 'hidden' },
  remove: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  cover: {
    marginTop: 'auto',
    alignItems: 'center',
    paddingVertical: 2,
    backgroundColor: colors.photoScrim,
  },
  add: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
}));
