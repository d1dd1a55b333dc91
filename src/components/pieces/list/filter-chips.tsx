import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/chip';
import { STAGE_LABELS, STAGES, type Stage } from '@/lib/domain/stages';
import type { PieceCriteria, PieceFilters } from '@/lib/pieces/list/piece-criteria';
import { useStageCounts } from '@/lib/pieces/list/use-piece-list';

import { clearFolderFilter } from './notebook-routes';

// The selected chip scrolls to this distance from the left edge, so its neighbors stay visible.
const SELECTED_CHIP_INSET = 140;

interface FilterChipsProps {
  criteria: PieceCriteria;
  folderName: string | undefined;
  onChange: (filters: PieceFilters) => void;
}

/** The open folder, then one chip for each stage with its number of matching pieces. */
export function FilterChips({ criteria, folderName, onChange }: FilterChipsProps): ReactNode {
  const { data: counts } = useStageCounts(criteria);
  const { filters } = criteria;
  const rowRef = useRef<ScrollView>(null);
  const chipOffsetsRef = useRef(new Map<Stage, number>());
  const firstSelectedStage = STAGES.find((stage) => filters.stage.includes(stage));

  useEffect(() => {
    const chipOffset = (firstSelectedStage && chipOffsetsRef.current.get(firstSelectedStage)) ?? 0;
    rowRef.current?.scrollTo({ x: Math.max(0, chipOffset - SELECTED_CHIP_INSET) });
  }, [firstSelectedStage]);

  function selectStage(stage: Stage): void {
    const isOnlySelectedStage = filters.stage.length === 1 && filters.stage.includes(stage);
    onChange({ ...filters, stage: isOnlySelectedStage ? [] : [stage] });
  }

  return (
    <ChipRow ref={rowRef}>
      {folderName !== undefined && (
        <View style={styles.folderChip}>
          <Chip
            isSelected
            icon="folder"
            trailingIcon="close"
            label={folderName}
            aria-label={`Folder: ${folderName}`}
            onPress={clearFolderFilter}
          />
        </View>
      )}
      <Chip
        label={counts ? `All ${counts.all}` : 'All'}
        isSelected={filters.stage.length === 0}
        onPress={() => onChange({ ...filters, stage: [] })}
      />
      {STAGES.map((stage) => (
        <Chip
          key={stage}
          label={counts ? `${STAGE_LABELS[stage]} ${counts[stage]}` : STAGE_LABELS[stage]}
          isSelected={filters.stage.includes(stage)}
          onPress={() => selectStage(stage)}
          onLayout={(event) => chipOffsetsRef.current.set(stage, event.nativeEvent.layout.x)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  folderChip: { maxWidth: 220 },
});
