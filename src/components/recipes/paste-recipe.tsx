import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Banner } from '@/components/ui/banner';
import { ListGroup, ListRow } from '@/components/ui/list';
import { showToast } from '@/lib/feedback/toast';
import type { RecipeTextAnalysis } from '@/lib/recipes/parse-recipe-text';
import {
  isBlankLine,
  mergePastedRecipe,
  type RecipeForm,
  type RecipeFormValues,
} from '@/lib/recipes/recipe-form';
import { usePasteRecipe } from '@/lib/recipes/use-recipe-text';
import { formatCount } from '@/lib/text/format-text';

/** The Paste button while `form` has no ingredients, and what to review after a paste. */
export function PasteRecipe({ form }: { form: RecipeForm }): ReactNode {
  const lineLists = useWatch({ control: form.control, name: ['baseLines', 'additiveLines'] });
  const [analysis, setAnalysis] = useState<RecipeTextAnalysis | null>(null);

  function undoPaste(previousValues: RecipeFormValues): void {
    form.reset(previousValues, { keepDefaultValues: true });
    setAnalysis(null);
  }

  const pasteMutation = usePasteRecipe((result) => {
    const previousValues = form.getValues();
    form.reset(mergePastedRecipe(previousValues, result.recipe), { keepDefaultValues: true });
    setAnalysis(result);
    showToast({
      message: 'Pasted',
      action: { label: 'Undo', onPress: () => undoPaste(previousValues) },
    });
  });

  return (
    <>
      {lineLists.flat().every(isBlankLine) && (
        <ListGroup>
          <ListRow
            icon="clipboard-outline"
            title="Paste a recipe"
            subtitle="Copy it from a website, a spreadsheet or your notes, then tap here."
            trailing={null}
            disabled={pasteMutation.isPending}
            onPress={() => pasteMutation.mutate()}
          />
        </ListGroup>
      )}
      {analysis && (
        <PasteSummary
          lineCount={analysis.recipe.lines.length}
          doubtfulLines={analysis.doubtfulLines}
        />
      )}
    </>
  );
}

function PasteSummary({
  lineCount,
  doubtfulLines,
}: {
  lineCount: number;
  doubtfulLines: string[];
}): ReactNode {
  if (lineCount === 0) {
    return (
      <Banner
        tone="warning"
        message="No ingredients found. Each needs a name and an amount, like “Silica 30”. The text is kept below."
      />
    );
  }
  const summary = `Found ${formatCount(lineCount, 'ingredient')}.`;
  const [firstLine, ...otherLines] = doubtfulLines;
  if (firstLine === undefined) {
    return (
      <Banner
        icon="checkmark-circle-outline"
        message={`${summary} Check the recipe before you save.`}
      />
    );
  }
  const others = otherLines.length > 0 ? ` and ${formatCount(otherLines.length, 'more line')}` : '';
  return (
    <Banner
      tone="warning"
      message={`${summary} Check Notes for what wasn’t clear: “${firstLine.replace(/\s+/g, ' ')}”${others}.`}
    />
  );
}
