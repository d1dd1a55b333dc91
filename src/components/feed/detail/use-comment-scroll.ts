import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';

import type { Comment } from '@/lib/api/api-types';

/** Keeps the "Comments" heading in view above the first comment. */
const HEADING_HEIGHT = 48;

/** The list can scroll to new rows only after it has measured them. */
const LAYOUT_DELAY_MS = 100;

interface CommentScroll {
  listRef: RefObject<FlashListRef<Comment> | null>;
  scrollToLastComment: () => void;
}

/** Scrolls to the first comment when `shouldShowComments` becomes true. */
export function useCommentScroll(shouldShowComments: boolean): CommentScroll {
  const listRef = useRef<FlashListRef<Comment>>(null);

  useEffect(() => {
    if (!shouldShowComments) return;
    const timeout = setTimeout(() => {
      const list = listRef.current;
      list?.scrollToOffset({ offset: list.getFirstItemOffset() - HEADING_HEIGHT, animated: true });
    }, LAYOUT_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [shouldShowComments]);

  function scrollToLastComment(): void {
    setTimeout(() => listRef.current?.scrollToEnd({ animated: true }), LAYOUT_DELAY_MS);
  }

  return { listRef, scrollToLastComment };
}
