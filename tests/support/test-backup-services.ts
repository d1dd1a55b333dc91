export function createTestBackupServices(fileStore) {
  return {};
}
