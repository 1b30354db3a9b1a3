import { useState } from 'react';

import { useAuth } from '../../contexts/AuthContext';
import { useOpenConversation } from '../../hooks/useOpenConversation';
import { getAuthorName, getPostType, type Post } from '../../utils/posts';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { ReportSheet } from '../report/ReportSheet';
import { OwnPostSheet } from './OwnPostSheet';

interface PostMenuButtonProps {
  post: Post;
  /** The round button of a screen header. */
  raised?: boolean;
  /** Called after the post is deleted or its author is blocked. */
  onRemoved?: () => void;
}

/** Edit and Delete for the author; Message, Report and Block for anyone else. */
export function PostMenuButton({ post, raised, onRemoved }: PostMenuButtonProps) {
  const { userId } = useAuth();
  const openConversation = useOpenConversation();
  // A copy, because a list can recycle this component for another post while the menu is open.
  const [menuPost, setMenuPost] = useState<Post | null>(null);
  const isOwn = (candidate: Post) => candidate.author !== null && candidate.userId === userId;
  const getTitle = (candidate: Post) =>
    `${isOwn(candidate) ? 'Your' : `${getAuthorName(candidate)}’s`} ${getPostType(candidate)}`;
  const closeMenu = () => setMenuPost(null);
  const author = menuPost?.author;

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={`${getTitle(post)}: options`}
        variant={raised ? 'raised' : 'plain'}
        size={raised ? undefined : 32}
        onPress={() => setMenuPost(post)}
      />
      {menuPost && isOwn(menuPost) && (
        <OwnPostSheet post={menuPost} onClose={closeMenu} onDeleted={onRemoved} />
      )}
      {menuPost && !isOwn(menuPost) && (
        <ReportSheet
          title={getTitle(menuPost)}
          target={{ type: getPostType(menuPost), id: menuPost.id }}
          user={menuPost.author}
          onClose={closeMenu}
          onBlocked={onRemoved}
        >
          {author && (
            <ListRow
              icon="message-outline"
              title={`Message ${author.displayName}`}
              onPress={() => {
                closeMenu();
                openConversation(author.id);
              }}
            />
          )}
        </ReportSheet>
      )}
    </>
  );
}
