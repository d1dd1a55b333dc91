import type { MaterialType } from '@/lib/domain/material-types';
import { showToast } from '@/lib/feedback/toast';
import type { LibraryChoice } from '@/lib/library/choices';
import { useNotebookMutation, type NotebookMutation } from '@/lib/notebook/use-notebook-mutation';

import { saveMaterial } from './materials';

interface TypedName {
  name: string;
  type: MaterialType | null;
}

/** Creates a material from a name that was typed on a piece. */
export function useSaveTypedName(
  onSaved: (choice: LibraryChoice) => void,
): NotebookMutation<TypedName, LibraryChoice> {
  return useNotebookMutation<TypedName, LibraryChoice>(
    async ({ database, generateId }, { name, type }) => {
      const id = generateId();
      const details = { type, brand: null, minCone: null, maxCone: null };
      await saveMaterial(database, id, { ...details, product: name, notes: null });
      return { ...details, kind: 'material', id, name, photoFileName: null };
    },
    (choice) => {
      showToast({ message: `${choice.name} is now in your library` });
      onSaved(choice);
    },
  );
}
