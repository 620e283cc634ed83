export type AssetLocation =
  { state: 'available'; uri: string } | { state: 'inCloud' } | { state: 'missing' };

export interface PhotoLibrary {
  /** Copies the file into the library and resolves with the asset id. The source file remains. */
  createAsset(uri: string): Promise<string>;
  /** Requires read access. Never downloads an asset. */
  locateAsset(assetId: string): Promise<AssetLocation>;
  /**
   * Ignores assets that are already gone. Resolves with `declined`, having deleted nothing, when
   * the user declines the system prompt.
   */
  deleteAssets(assetIds: string[]): Promise<'deleted' | 'declined'>;
}
