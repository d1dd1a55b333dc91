import type { ReactElement, ReactNode } from 'react';

import type { Post } from '@/lib/api/api-types';

import { CardList, type CardListProps } from './card-list';
import { PostCard } from './post-card';

function renderPost({ item }: { item: Post }): ReactElement {
  return <PostCard post={item} />;
}

export function PostList(props: Omit<CardListProps<Post>, 'renderItem'>): ReactNode {
  return <CardList renderItem={renderPost} {...props} />;
}
