import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { ListGroup, ListRow } from '@/components/ui/list';
import { isBlankLine, type RecipeForm } from '@/lib/recipes/recipe-form';
import { usePasteRecipe } from '@/lib/recipes/use-paste-recipe';
import { useReadClipboard } from '@/lib/recipes/use-read-clipboard';

import { PasteSheet } from './paste-sheet';
import { PasteSummary } from './paste-summary';

/** Fills `form` from the clipboard, or else from a text field, and says what to review. */
export function PasteRecipe({ form }: { form: RecipeForm }): ReactNode {
  const lines = useWatch({ control: form.control, name: ['baseLines', 'additiveLines'] }).flat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { analysis, pasteText } = usePasteRecipe(form, () => setIsSheetOpen(false));
  const clipboardMutation = useReadClipboard((text) => {
    if (text.trim() === '') setIsSheetOpen(true);
    else pasteText(text);
  });

  return (
    <>
      <ListGroup>
        <ListRow
          icon="clipboard-outline"
          title="Paste a recipe"
          subtitle={
            lines.every(isBlankLine)
              ? 'Copy it from a website, a spreadsheet or your notes, then tap here.'
              : 'Replaces the ingredients below.'
          }
          trailing={null}
          disabled={clipboardMutation.isPending}
          onPress={() => clipboardMutation.mutate()}
        />
      </ListGroup>
      {analysis && <PasteSummary {...analysis} />}
      {isSheetOpen && <PasteSheet onSubmit={pasteText} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
