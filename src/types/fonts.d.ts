declare module '*.ttf' {
  /** Metro's asset ID. */
  const assetId: number;
  export default assetId;
}
