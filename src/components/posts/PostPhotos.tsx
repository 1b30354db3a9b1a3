import { useNavigation } from '@react-navigation/native';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { createStyles, radii, spacing } from '../../theme';
import { getAuthorName, type Post } from '../../utils/posts';
import { Photo } from '../Photo';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface PostPhotosProps {
  post: Post;
  /** Further photos are counted on the last tile. */
  maxCount?: number;
  /** Shows the first photo at the full width. */
  hasCover?: boolean;
  style?: StyleProp<ViewStyle>;
}

const THUMBNAIL_SIZE = 68;

/** Thumbnails that open the photo viewer. Renders nothing for a post without photos. */
export function PostPhotos({ post, maxCount, hasCover, style }: PostPhotosProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { photoUrls } = post;
  const thumbnailUrls = post.thumbnailUrls.slice(0, maxCount);
  const omittedCount = photoUrls.length - thumbnailUrls.length;

  if (photoUrls.length === 0) {
    return null;
  }
  return (
    <View style={[styles.tiles, style]}>
      {thumbnailUrls.map((url, photoIndex) => {
        const isCover = hasCover && photoIndex === 0;
        return (
          <Touchable
            key={url}
            aria-label={`Photo ${photoIndex + 1} of ${photoUrls.length} by ${getAuthorName(post)}`}
            onPress={() => navigation.navigate('PhotoViewer', { photoUrls, photoIndex })}
            style={isCover ? styles.cover : styles.thumbnail}
          >
            <Photo url={isCover ? photoUrls[0] : url} style={StyleSheet.absoluteFill} />
            {omittedCount > 0 && photoIndex === thumbnailUrls.length - 1 && (
              <Text variant="caption" weight="semibold" color="onPhoto" style={styles.count}>
                +{omittedCount}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
  cover: { width: '100%', aspectRatio: 4 / 3 },
  count: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    overflow: 'hidden',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.photoScrim,
  },
}));
