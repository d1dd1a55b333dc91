import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/chip';
import { STAGE_LABELS, STAGES, type Stage } from '@/lib/domain/stages';
import type { PieceCriteria, PieceFilters } from '@/lib/pieces/list/piece-criteria';
import { useStageCounts } from '@/lib/pieces/list/use-piece-list';

import { clearFolderFilter } from './notebook-routes';

interface FilterChipsProps {
  criteria: PieceCriteria;
  folderName: string | undefined;
  onChange: (filters: PieceFilters) => void;
}

/** The open folder, then one chip for each stage with its number of matching pieces. */
export function FilterChips({ criteria, folderName, onChange }: FilterChipsProps): ReactNode {
  const { data: counts } = useStageCounts(criteria);
  const { filters } = criteria;

  function selectStage(stage: Stage): void {
    const isOnlySelectedStage = filters.stage.length === 1 && filters.stage.includes(stage);
    onChange({ ...filters, stage: isOnlySelectedStage ? [] : [stage] });
  }

  return (
    <ChipRow>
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
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  folderChip: { maxWidth: 220 },
});
