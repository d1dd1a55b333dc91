import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { CARD_THUMBNAIL_SIZE, CardDetail, LibraryCard } from '@/components/library/library-card';
import { LibraryDrawing } from '@/components/library/library-drawing';
import {
  ILLUSTRATION_TILE_SIZE,
  LibraryIllustration,
} from '@/components/library/library-illustration';
import { LibraryList } from '@/components/library/library-list';
import { LibraryThumbnail } from '@/components/library/library-thumbnail';
import { useFilterChips } from '@/components/library/use-filter-chips';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { getMaterialName } from '@/lib/domain/display-names';
import { MATERIAL_TYPE_LABELS, MATERIAL_TYPES } from '@/lib/domain/material-types';
import type { LibraryChoice } from '@/lib/library/choices';
import { describeChoice } from '@/lib/library/describe-choice';
import type { MaterialListItem } from '@/lib/materials/list-materials';
import { useMaterials, useMaterialTypeCounts } from '@/lib/materials/use-materials';

export function MaterialList(): ReactNode {
  const [search, setSearch] = useState('');
  const typeCounts = useMaterialTypeCounts();
  const filter = useFilterChips(
    MATERIAL_TYPES.flatMap((type) => {
      const count = typeCounts.find((entry) => entry.type === type)?.count;
      return count ? { value: type, label: MATERIAL_TYPE_LABELS[type], count } : [];
    }),
  );
  const query = useMaterials({ search, type: filter.value });
  return (
    <LibraryList
      noun="materials"
      query={query}
      search={search}
      onSearchChange={setSearch}
      filter={filter}
      emptyState={<NoMaterials />}
      renderItem={(material) => <MaterialCard material={material} />}
    />
  );
}

function MaterialCard({ material }: { material: MaterialListItem }): ReactNode {
  const choice: LibraryChoice = { ...material, kind: 'material', name: getMaterialName(material) };
  return (
    <LibraryCard
      href={`/materials/${material.id}`}
      title={choice.name}
      thumbnail={<LibraryThumbnail {...choice} size={CARD_THUMBNAIL_SIZE} />}
    >
      <CardDetail isStrong text={describeChoice(choice)} numberOfLines={2} />
      <CardDetail text={material.notes} numberOfLines={2} />
    </LibraryCard>
  );
}

function NoMaterials(): ReactNode {
  return (
    <EmptyState
      illustration={
        <LibraryIllustration>
          <LibraryDrawing subject="clay" size={ILLUSTRATION_TILE_SIZE} />
          <LibraryDrawing subject="glaze" size={ILLUSTRATION_TILE_SIZE} />
          <LibraryDrawing subject="underglaze" size={ILLUSTRATION_TILE_SIZE} />
        </LibraryIllustration>
      }
      title="No materials yet"
      message="Add your clays and glazes, and see how each one turned out last time."
    >
      <Button icon="add" label="New Material" onPress={() => router.navigate('/materials/new')} />
    </EmptyState>
  );
}
