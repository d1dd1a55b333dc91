import dayjs from 'dayjs';

import { countDaysSince, toCalendarDate } from '@/lib/dates/calendar-date';
import { formatCount, joinDetails } from '@/lib/text/format-text';

import { CONTENT_KINDS, type ContentCounts, type ContentKind } from '../format/content-counts';

const MAX_BRIEF_LIST_LENGTH = 3;
const NO_BREAK_SPACE = '\u00A0';

/** Returns "12 KB", "318 MB" or "2.1 GB", in the decimal units that phones display. */
export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes > 999e6) return `${Math.ceil(sizeBytes / 1e8) / 10} GB`;
  if (sizeBytes > 999e3) return `${Math.ceil(sizeBytes / 1e6)} MB`;
  return `${Math.ceil(sizeBytes / 1e3)} KB`;
}

/** Returns "Today", "Yesterday" or "3 days ago". */
export function formatExportAge(exportedAt: string): string {
  const dayCount = countDaysSince(toCalendarDate(new Date(exportedAt)));
  if (dayCount <= 0) return 'Today';
  return dayCount === 1 ? 'Yesterday' : `${formatCount(dayCount, 'day')} ago`;
}

/** Returns "5 January", with the year if it is not the current one. */
export function formatExportDate(exportedAt: string): string {
  return dayjs(exportedAt).format(dayjs().isSame(exportedAt, 'year') ? 'D MMMM' : 'D MMMM YYYY');
}

/** Returns "31 pieces · 142 photos": the piece count, then each of `otherKinds` that is not zero. */
export function formatContentsLine(counts: ContentCounts, otherKinds: ContentKind[]): string {
  const kinds: ContentKind[] = ['piece', ...otherKinds.filter((kind) => counts[kind] > 0)];
  return joinDetails(
    kinds.map((kind) => formatCount(counts[kind], kind).replace(' ', NO_BREAK_SPACE)),
  );
}

/** Returns "31 pieces · 142 photos · 3 videos · 318 MB". */
export function formatArchiveContents(archive: {
  contents: ContentCounts;
  sizeBytes: number;
}): string {
  return joinDetails([
    formatContentsLine(archive.contents, ['photo', 'video']),
    formatFileSize(archive.sizeBytes),
  ]);
}

/** Returns "7 pieces, 20 photos and 1 recipe", or '' if every count is zero. */
export function formatContentsList(counts: ContentCounts): string {
  return joinPhrases(listPresentKinds(counts).map((kind) => formatCount(counts[kind], kind)));
}

/** Like `formatContentsList`, but a long list ends in "and 12 other items". */
export function formatBriefContentsList(counts: ContentCounts): string {
  const kinds = listPresentKinds(counts);
  if (kinds.length <= MAX_BRIEF_LIST_LENGTH) return formatContentsList(counts);
  const namedKinds = kinds.slice(0, MAX_BRIEF_LIST_LENGTH - 1);
  const otherCount = kinds.slice(namedKinds.length).reduce((sum, kind) => sum + counts[kind], 0);
  return joinPhrases([
    ...namedKinds.map((kind) => formatCount(counts[kind], kind)),
    formatCount(otherCount, 'other item'),
  ]);
}

export function formatMediaFileCount(fileCount: number): string {
  return formatCount(fileCount, 'photo or video', 'photos or videos');
}

function listPresentKinds(counts: ContentCounts): ContentKind[] {
  return CONTENT_KINDS.filter((kind) => counts[kind] > 0);
}

function joinPhrases(phrases: string[]): string {
  if (phrases.length <= 1) return phrases.join('');
  return `${phrases.slice(0, -1).join(', ')} and ${phrases.at(-1)}`;
}
