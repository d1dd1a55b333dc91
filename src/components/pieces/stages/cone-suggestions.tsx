import type { ReactNode } from 'react';

import { Chip, ChipGroup } from '@/components/ui/chip';
import type { Cone } from '@/lib/domain/cones';
import type { FiringStage } from '@/lib/pieces/stage-records/suggested-cones';
import { useSuggestedCones } from '@/lib/pieces/stage-records/use-stage-records';

interface ConeSuggestionsProps {
  stage: FiringStage;
  onSelect: (cone: Cone) => void;
}

/** Recent and common cones, so that one tap replaces a search through the full list. */
export function ConeSuggestions({ stage, onSelect }: ConeSuggestionsProps): ReactNode {
  const cones = useSuggestedCones(stage);
  return (
    <ChipGroup>
      {cones.map((cone) => (
        <Chip key={cone} label={`Cone ${cone}`} onPress={() => onSelect(cone)} />
      ))}
    </ChipGroup>
  );
}
