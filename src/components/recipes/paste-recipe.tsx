import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { ListGroup, ListRow } from '@/components/ui/list';
import { isBlankLine, type RecipeForm } from '@/lib/recipes/recipe-form';
import { usePasteRecipe } from '@/lib/recipes/use-paste-recipe';

import { PasteSummary } from './paste-summary';

/** Fills `form` from the clipboard or from text in its Notes field, and says what to review. */
export function PasteRecipe({ form }: { form: RecipeForm }): ReactNode {
  const [baseLines, additiveLines, notes] = useWatch({
    control: form.control,
    name: ['baseLines', 'additiveLines', 'notes'],
  });
  const { analysis, isPending, pasteFrom } = usePasteRecipe(form);
  const hasIngredients = ![...baseLines, ...additiveLines].every(isBlankLine);
  const notesResembleList = notes.split('\n').filter((line) => /\d/.test(line)).length > 1;

  return (
    <>
      <ListGroup>
        <ListRow
          icon="clipboard-outline"
          title="Paste a recipe"
          subtitle={
            hasIngredients
              ? 'Replaces the ingredients below.'
              : 'Copy it from a website, a spreadsheet or your notes, then tap here.'
          }
          trailing={null}
          disabled={isPending}
          onPress={() => pasteFrom('clipboard')}
        />
        {!hasIngredients && notesResembleList && (
          <ListRow
            icon="document-text-outline"
            title="Use the recipe in Notes"
            subtitle="Turns that text into ingredients."
            trailing={null}
            disabled={isPending}
            onPress={() => pasteFrom('notes')}
          />
        )}
      </ListGroup>
      {analysis && <PasteSummary {...analysis} />}
    </>
  );
}
