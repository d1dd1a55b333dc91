export function createTestCommunityServices(fileStore) {
  return {};
}
