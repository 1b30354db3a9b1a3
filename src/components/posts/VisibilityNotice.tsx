import { getPostType, type Post } from '../../utils/posts';
import { Notice } from '../Notice';

/** Tells the author that `post` is hidden or removed. Renders nothing for a public post. */
export function VisibilityNotice({ post }: { post: Post }) {
  const type = getPostType(post);

  switch (post.visibility) {
    case 'visible':
      return null;
    case 'hidden':
      return (
        <Notice
          tone="warning"
          icon="eye-off-outline"
          title="Hidden for now"
          message={`Your ${type} was reported. Only you can see it until our editors have checked it.`}
        />
      );
    case 'removed':
      return (
        <Notice
          tone="error"
          icon="cancel"
          title="Removed by our editors"
          message={`Only you can see this ${type}, and it can’t be edited.`}
        />
      );
  }
}
