import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { STAGE_LABELS, STAGES, type Stage } from '@/lib/domain/stages';
import { flushPendingEdits } from '@/lib/notebook/pending-edits';

/** A stage has the same index here as in `STAGES`. */
export const DETAIL_TABS = [...STAGES, 'summary', 'reflections'] as const;
export type DetailTab = (typeof DETAIL_TABS)[number];

export const DETAIL_TAB_LABELS: Record<DetailTab, string> = {
  ...STAGE_LABELS,
  summary: 'Summary',
  reflections: 'Reflections',
};

/** Returns the selected tab index and its setter. The selection follows each change of `stage`. */
export function useSelectedTabIndex(stage: Stage): [number, (tabIndex: number) => void] {
  const [selectedIndex, setSelectedIndex] = useState(STAGES.indexOf(stage));
  const [previousStage, setPreviousStage] = useState(stage);
  if (stage !== previousStage) {
    setPreviousStage(stage);
    setSelectedIndex(STAGES.indexOf(stage));
  }

  useEffect(() => {
    // The previous tab stays mounted, so its input would keep the focus.
    Keyboard.dismiss();
    void flushPendingEdits();
  }, [selectedIndex]);

  return [selectedIndex, setSelectedIndex];
}
