/** Both calls also resolve when the user dismisses the sheet. */
export interface ShareSheet {
  shareFile(uri: string): Promise<void>;
  shareText(text: string): Promise<void>;
}
