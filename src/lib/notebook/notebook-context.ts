import { createContext, use } from 'react';

import type { Database } from '@/lib/database/database';
import type { Services } from '@/lib/services/services';

/** The services and the open database. A function declares what it needs with `Pick`. */
export interface Notebook extends Services {
  database: Database;
}

export const NotebookContext = createContext<Notebook | null>(null);

export function useNotebook(): Notebook {
  const notebook = use(NotebookContext);
  if (!notebook) throw new Error('useNotebook requires a NotebookContext provider');
  return notebook;
}
