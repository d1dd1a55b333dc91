import { router } from 'expo-router';

import type { Post } from '@/lib/api/api-types';
import { showToast } from '@/lib/feedback/toast';
import { useNotebookMutation } from '@/lib/notebook/use-notebook-mutation';

import { addPostToIdeas } from './post-inspiration';

export function useAddPostToIdeas(): (post: Post) => void {
  const mutation = useNotebookMutation(addPostToIdeas, ({ inspirationId, isNew }) =>
    showToast({
      message: isNew ? 'Added to your ideas' : 'Already in your ideas',
      action: { label: 'View', onPress: () => router.navigate(`/inspirations/${inspirationId}`) },
    }),
  );
  return (post) => {
    if (!mutation.isPending) mutation.mutate(post);
  };
}
