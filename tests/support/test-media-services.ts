export function createTestMediaServices(fileStore) {
  return {};
}
