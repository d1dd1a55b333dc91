import type { SqliteConnection } from '@/lib/database/sqlite-connection';

import type { BackupServices } from './backup-services';
import type { CommunityServices } from './community-services';
import type { FileStore } from './file-store';
import type { MediaServices } from './media-services';
import type { NativeViews } from './native-views';

/** Everything that an entry point injects into the app. */
export interface Services extends NativeViews, MediaServices, BackupServices, CommunityServices {
  openNotebookConnection: () => Promise<SqliteConnection>;
  fileStore: FileStore;
  /** Returns a random UUID. */
  generateId: () => string;
  /** Opens the system share sheet with `text`. */
  shareText: (text: string) => Promise<void>;
}
