import { formatCount } from '@/lib/text/format-text';

import type { ContentCounts } from '../format/content-counts';
import type { ImportEffects } from '../import/import-effects';
import type { ImportPreview } from '../import/prepare-import';
import {
  formatBriefContentsList,
  formatContentsList,
  formatMediaFileCount,
} from './format-contents';

export function describeMerge({ effects, localEdits, restoredFileCount }: ImportPreview): string {
  const changes = joinSentences([
    buildSentence('Adds', effects.merge.added),
    buildSentence('Updates', effects.merge.updated),
    describeRestoredFiles(restoredFileCount),
  ]);
  return joinSentences([
    changes || 'This phone already has everything in the backup.',
    describeRegressions(effects.merge),
    buildSentence('Keeps your newer changes to', localEdits),
    'Removes nothing.',
  ]);
}

export function describeReplace({ effects, localEdits, restoredFileCount }: ImportPreview): string {
  const removedList = formatBriefContentsList(effects.replace.removed);
  return joinSentences([
    'Makes this phone match the backup.',
    buildSentence('Adds', effects.replace.added),
    buildSentence('Updates', effects.replace.updated),
    describeRestoredFiles(restoredFileCount),
    describeRegressions(effects.replace),
    buildSentence('Undoes your newer changes to', localEdits),
    removedList && `Removes ${removedList} found only on this phone.`,
  ]);
}

/** Names everything that Replace would lose. */
export function describeReplaceLoss({ effects, localEdits }: ImportPreview): string {
  const removedList = formatContentsList(effects.replace.removed);
  const editedList = formatContentsList(localEdits);
  return joinSentences([
    removedList && `This removes ${removedList} from this phone.`,
    editedList && `Your newer changes to ${editedList} will be lost.`,
    'It can’t be undone, so export first if you might want them back.',
  ]);
}

function describeRegressions({ stageRegressions }: ImportEffects): string {
  const pieceCount = stageRegressions.length;
  return pieceCount > 0 ? `Moves ${formatCount(pieceCount, 'piece')} back a stage.` : '';
}

function describeRestoredFiles(fileCount: number): string {
  return fileCount > 0 ? `Brings back ${formatMediaFileCount(fileCount)} this phone has lost.` : '';
}

/** Returns '' if every one of `counts` is zero. */
function buildSentence(verbPhrase: string, counts: ContentCounts): string {
  const list = formatBriefContentsList(counts);
  return list && `${verbPhrase} ${list}.`;
}

function joinSentences(sentences: string[]): string {
  return sentences.filter(Boolean).join(' ');
}
