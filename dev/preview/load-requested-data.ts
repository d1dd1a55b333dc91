import { openDatabase } from '@/lib/database/database';
import { pieces } from '@/lib/database/schema';
import type { Services } from '@/lib/services/services';
import { loadSampleNotebook } from '@dev/sample-data/load-sample-notebook';

/** Fills an empty notebook, before the app opens it, if the URL has `?data=sample`. */
export async function loadRequestedData(services: Services): Promise<void> {
  const requestedData = new URLSearchParams(location.search).get('data');
  if (requestedData === null) return;
  history.replaceState(null, '', location.pathname);

  const connection = await services.openNotebookConnection();
  const database = await openDatabase(connection);
  const pieceCount = await database.runQuery((executor) => executor.$count(pieces));
  if (pieceCount > 0) alert('Sample data loads only into a notebook that has no pieces.');
  else await loadSampleNotebook({ ...services, database });
  await connection.close();
}
