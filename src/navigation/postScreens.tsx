import type { IdeaDetail, ReviewKind } from '../api';
import { IdeaComposerScreen } from '../screens/ideas/IdeaComposerScreen';
import { IdeaDetailScreen } from '../screens/ideas/IdeaDetailScreen';
import { IdeasScreen } from '../screens/ideas/IdeasScreen';
import { PhotoViewerScreen } from '../screens/photoViewer/PhotoViewerScreen';
import { OwnPostsScreen } from '../screens/reviews/OwnPostsScreen';
import { ReviewComposerScreen } from '../screens/reviews/ReviewComposerScreen';
import { ReviewsScreen } from '../screens/reviews/ReviewsScreen';
import type { PostType } from '../utils/posts';
import { Stack } from './Stack';
import { modalOptions } from './transitions';

export type PostParamList = {
  Reviews: { activityId: string; activityTitle: string };
  /** `reviewId` edits that review or tip; `kind` and `rating` preset a new one. */
  ReviewComposer: { activityId: string; reviewId?: string; kind?: ReviewKind; rating?: number };
  OwnPosts: { type: PostType };
  Ideas: undefined;
  IdeaDetail: { idea: IdeaDetail };
  IdeaComposer: { idea: IdeaDetail } | undefined;
  PhotoViewer: { photoUrls: string[]; photoIndex: number };
};

interface PostScreenConditions {
  isSignedIn: boolean;
  hasLocation: boolean;
}

export function createPostScreens({ isSignedIn, hasLocation }: PostScreenConditions) {
  return (
    <Stack.Group>
      <Stack.Screen name="Reviews" component={ReviewsScreen} />
      <Stack.Screen name="IdeaDetail" component={IdeaDetailScreen} />
      <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} options={modalOptions} />
      {hasLocation && <Stack.Screen name="Ideas" component={IdeasScreen} />}
      {isSignedIn && <Stack.Screen name="OwnPosts" component={OwnPostsScreen} />}
      {isSignedIn && (
        <Stack.Screen
          name="ReviewComposer"
          component={ReviewComposerScreen}
          options={modalOptions}
        />
      )}
      {isSignedIn && hasLocation && (
        <Stack.Screen name="IdeaComposer" component={IdeaComposerScreen} options={modalOptions} />
      )}
    </Stack.Group>
  );
}
