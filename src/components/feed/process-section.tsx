import type { ReactNode } from 'react';

import type { IconName } from '@/components/ui/icon';
import { ListGroup, ListRow } from '@/components/ui/list';
import type { ProcessDetails } from '@/lib/api/api-types';
import { listProcessSteps, type ProcessStep } from '@/lib/feed/process-steps';

const STEP_ICONS: Record<ProcessStep['kind'], IconName> = {
  clay: 'cube-outline',
  layer: 'brush-outline',
  firing: 'flame-outline',
};

interface ProcessSectionProps {
  process: ProcessDetails | null;
  /** If set, each row that names a material, a clay or a cone is pressable. */
  onSearch?: (text: string) => void;
}

export function ProcessSection({ process, onSearch }: ProcessSectionProps): ReactNode {
  const steps = listProcessSteps(process);
  if (steps.length === 0) return null;
  return (
    <ListGroup title="How it was made">
      {steps.map(({ kind, label, title, details, searchText }) => (
        <ListRow
          key={label}
          icon={STEP_ICONS[kind]}
          title={title}
          subtitle={details ? `${label}\n${details}` : label}
          onPress={onSearch && searchText ? () => onSearch(searchText) : undefined}
        />
      ))}
    </ListGroup>
  );
}
