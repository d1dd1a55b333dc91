import { formatCalendarDate } from '@/lib/dates/calendar-date';
import { STAGES, type Stage } from '@/lib/domain/stages';
import { ATMOSPHERE_LABELS, FORMING_METHOD_LABELS } from '@/lib/domain/techniques';
import { formatSize, formatWeight, type Size } from '@/lib/measurements/format-measurement';
import { getLayerTitle } from '@/lib/pieces/layers/layer-fields';
import type { Settings } from '@/lib/settings/settings';
import { formatShrinkage, measureShrinkage } from '@/lib/shrinkage/shrinkage';
import { joinDetails } from '@/lib/text/format-text';

import type { PieceDetail } from './piece-detail';

type Units = Pick<Settings, 'lengthUnit' | 'weightUnit'>;

export interface TimelineEntry {
  stage: Stage;
  isReached: boolean;
  /** The stage's date, or why it has none. */
  dateText: string;
  /** One line of the stage's key values; '' if it has none. */
  facts: string;
  notes: string | null;
}

/** Returns one entry for each stage, in order. */
export function buildTimeline(detail: PieceDetail, units: Units): TimelineEntry[] {
  const factsByStage = describeStages(detail, units);
  const unreachedText = detail.piece.status === 'abandoned' ? 'Not reached' : 'Not yet';
  return STAGES.map((stage, index) => {
    const { date, notes } = detail.stages[stage];
    const isReached = index <= STAGES.indexOf(detail.piece.stage);
    const missingDateText = isReached ? 'No date' : unreachedText;
    const dateText = date ? formatCalendarDate(date) : missingDateText;
    return { stage, isReached, dateText, facts: factsByStage[stage], notes };
  });
}

function describeStages(
  { stages, clayName, layers }: PieceDetail,
  units: Units,
): Record<Stage, string> {
  const { formed, trimmed, bisque, glazed, finished } = stages;
  const shrinkage = measureShrinkage(formed, finished);
  return {
    formed: joinDetails([
      formed.method !== 'other' && formed.method && FORMING_METHOD_LABELS[formed.method],
      clayName,
      describeMeasurements(formed, formed.wetWeightG, units),
    ]),
    trimmed: describeMeasurements(trimmed, trimmed.weightG, units),
    bisque: bisque.cone ? `Cone ${bisque.cone}` : '',
    glazed: joinDetails([
      layers.map(getLayerTitle).join(', then '),
      glazed.cone && `Cone ${glazed.cone}`,
      glazed.atmosphere !== 'other' && glazed.atmosphere && ATMOSPHERE_LABELS[glazed.atmosphere],
    ]),
    finished: joinDetails([
      describeMeasurements(finished, finished.weightG, units),
      shrinkage !== null && `Shrank ${formatShrinkage(shrinkage)}`,
    ]),
  };
}

function describeMeasurements(size: Size, weightG: number | null, units: Units): string {
  return joinDetails([
    formatSize(size, units.lengthUnit),
    weightG !== null && formatWeight(weightG, units.weightUnit),
  ]);
}
