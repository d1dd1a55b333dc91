// Metro resolves an imported asset to a value that Expo's font and image APIs accept.
declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}
