/** Metro turns an imported asset into its ID in the asset registry. */
declare module '*.zip' {
  const assetId: number;
  export default assetId;
}
