import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import type { RecipeTextAnalysis } from '@/lib/recipes/parse-recipe-text';
import { formatAmount, partitionLines, sumAmounts } from '@/lib/recipes/recipe-fields';
import { formatCount } from '@/lib/text/format-text';

/** States the base total, because a missing or an extra line shows in it. */
export function PasteSummary({ recipe: { lines }, doubtfulLines }: RecipeTextAnalysis): ReactNode {
  if (lines.length === 0) {
    return (
      <Banner
        tone="warning"
        message="No ingredients found. Each needs its own line with a name and an amount, like “Silica 30”. The text is kept below."
      />
    );
  }
  const { baseLines } = partitionLines(lines);
  const baseTotal = sumAmounts(baseLines);
  const baseUnit = baseLines[0]?.unit ?? 'pct';
  const summary = `Found ${formatCount(lines.length, 'ingredient')}. The base totals ${formatAmount(baseTotal, baseUnit)}`;

  const [firstLine, ...otherLines] = doubtfulLines;
  if (firstLine !== undefined) {
    const others =
      otherLines.length > 0 ? ` and ${formatCount(otherLines.length, 'more line')}` : '';
    return (
      <Banner
        tone="warning"
        message={`${summary}. Check Notes for what wasn’t clear: “${firstLine.replace(/\s+/g, ' ')}”${others}.`}
      />
    );
  }
  if (baseUnit === 'pct' && Math.round(baseTotal) !== 100) {
    return (
      <Banner tone="warning" message={`${summary}, not 100%. Check it against the original.`} />
    );
  }
  return (
    <Banner
      icon="checkmark-circle-outline"
      message={`${summary}. Check the recipe before you save.`}
    />
  );
}
