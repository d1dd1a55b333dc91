import { countDaysSince, formatShortDate } from '@/lib/dates/calendar-date';
import { PIECE_STATUS_LABELS } from '@/lib/domain/stages';
import { formatCount, joinDetails } from '@/lib/text/format-text';

import type { PieceCardData } from './piece-cards';

/** Returns "#12 · In progress · Spring market". An untitled piece has its number in its title. */
export function formatCardDetails({
  title,
  pieceNumber,
  status,
  folderName,
}: PieceCardData): string {
  return joinDetails([
    title !== null && `#${pieceNumber}`,
    PIECE_STATUS_LABELS[status],
    folderName,
  ]);
}

/** Returns the days that a piece in progress has been at its stage, or else the stage's date. */
export function formatStageAge({
  status,
  stageDate,
}: Pick<PieceCardData, 'status' | 'stageDate'>): string | null {
  if (stageDate === null) return null;
  const dayCount = countDaysSince(stageDate);
  if (dayCount === 0) return 'today';
  const isWaiting = status === 'in_progress' && dayCount > 0;
  return isWaiting ? formatCount(dayCount, 'day') : formatShortDate(stageDate);
}
