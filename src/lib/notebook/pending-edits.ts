type FlushEdit = () => Promise<void>;

const registeredEdits = new Set<FlushEdit>();

/**
 * Registers a field that saves without a button. `flushEdit` writes its unsaved value, if it has one,
 * and reports its own failure. Returns the function that unregisters it.
 */
export function registerPendingEdit(flushEdit: FlushEdit): () => void {
  registeredEdits.add(flushEdit);
  return () => {
    registeredEdits.delete(flushEdit);
  };
}

export async function flushPendingEdits(): Promise<void> {
  await Promise.all([...registeredEdits].map((flushEdit) => flushEdit()));
}
