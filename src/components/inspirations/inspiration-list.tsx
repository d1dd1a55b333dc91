import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { SavedPostsSection } from '@/components/feed/saved-posts-section';
import { PotSilhouette } from '@/components/illustrations/pot-silhouette';
import {
  ILLUSTRATION_TILE_SIZE,
  LibraryIllustration,
} from '@/components/library/library-illustration';
import { LibraryList } from '@/components/library/library-list';
import { useFilterChips } from '@/components/library/use-filter-chips';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useInspirations, useTagCounts } from '@/lib/inspirations/use-inspirations';

import { InspirationCard } from './inspiration-card';

const MIN_TWO_COLUMN_WIDTH = 300;

export function InspirationList(): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const [search, setSearch] = useState('');
  const filter = useFilterChips(
    useTagCounts().map(({ tag, tagKey, count }) => ({ value: tagKey, label: tag, count })),
  );
  const query = useInspirations({ search, tagKey: filter.value });
  return (
    <LibraryList
      noun="ideas"
      query={query}
      search={search}
      onSearchChange={setSearch}
      filter={filter}
      header={<SavedPostsSection />}
      columnCount={width / fontScale >= MIN_TWO_COLUMN_WIDTH ? 2 : 1}
      emptyState={<NoInspirations />}
      renderItem={(inspiration) => <InspirationCard inspiration={inspiration} />}
    />
  );
}

function NoInspirations(): ReactNode {
  return (
    <EmptyState
      illustration={
        <LibraryIllustration>
          <PotSilhouette form="teapot" stage="bisque" size={ILLUSTRATION_TILE_SIZE} />
          <PotSilhouette form="vase" stage="finished" size={ILLUSTRATION_TILE_SIZE} />
          <PotSilhouette form="bowl" stage="glazed" size={ILLUSTRATION_TILE_SIZE} />
        </LibraryIllustration>
      }
      title="No ideas yet"
      message="Jot down a tip, a shape to try or a glaze you liked, with a photo if you have one."
    >
      <Button icon="add" label="New Idea" onPress={() => router.navigate('/inspirations/new')} />
    </EmptyState>
  );
}
