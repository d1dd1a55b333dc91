import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { useConeWarnings } from '@/lib/library/use-cone-warnings';

/** One banner for each material of `pieceId` that its firing cone does not suit. */
export function ConeWarnings({ pieceId }: { pieceId: string }): ReactNode {
  const warnings = useConeWarnings(pieceId);
  return warnings.map((warning) => <Banner key={warning} tone="warning" message={warning} />);
}
