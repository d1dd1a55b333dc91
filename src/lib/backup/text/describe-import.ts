import { formatCount } from '@/lib/text/format-text';

import {
  formatBriefContentsList,
  formatContentsList,
  formatMediaFileCount,
} from './format-contents';
import type { ImportEffects } from '../import/import-effects';
import type { ImportPreview } from '../import/prepare-import';

/** What an import mode would do, one effect to a line. */
export interface ModeDescription {
  lines: string[];
  /** The effects that remove or revert something. */
  warningLines: string[];
}

export function describeMerge(preview: ImportPreview): ModeDescription {
  const { lines, warningLines } = describeChanges(preview.effects.merge, preview);
  const editedList = formatBriefContentsList(preview.localEdits);
  if (lines.length === 0) lines.push('Has nothing new to add');
  if (editedList) lines.push(`Keeps your newer changes to ${editedList}`);
  return { lines: [...lines, 'Removes nothing'], warningLines };
}

export function describeReplace(preview: ImportPreview): ModeDescription {
  const { lines, warningLines } = describeChanges(preview.effects.replace, preview);
  const editedList = formatBriefContentsList(preview.localEdits);
  const removedList = formatBriefContentsList(preview.effects.replace.removed);
  if (editedList) warningLines.push(`Undoes your newer changes to ${editedList}`);
  if (removedList) warningLines.push(`Removes ${removedList}`);
  return { lines: ['Makes this phone match the backup', ...lines], warningLines };
}

/** Names everything that Replace would lose. */
export function describeReplaceLoss({ effects, localEdits }: ImportPreview): string {
  const removedList = formatContentsList(effects.replace.removed);
  const editedList = formatContentsList(localEdits);
  const sentences = [
    removedList && `This removes ${removedList} from this phone.`,
    editedList && `Your newer changes to ${editedList} will be lost.`,
    'It can’t be undone, so export first if you might want them back.',
  ];
  return sentences.filter(Boolean).join(' ');
}

/** Describes the effects that either mode can have. */
function describeChanges(
  { added, updated, stageRegressions }: ImportEffects,
  { restoredFileCount }: ImportPreview,
): ModeDescription {
  const addedList = formatBriefContentsList(added);
  const updatedList = formatBriefContentsList(updated);
  const lines: string[] = [];
  const warningLines: string[] = [];
  if (addedList) lines.push(`Adds ${addedList}`);
  if (updatedList) lines.push(`Updates ${updatedList}`);
  if (restoredFileCount > 0) {
    lines.push(`Brings back ${formatMediaFileCount(restoredFileCount)} this phone has lost`);
  }
  if (stageRegressions.length > 0) {
    warningLines.push(`Moves ${formatCount(stageRegressions.length, 'piece')} back a stage`);
  }
  return { lines, warningLines };
}
