import type { ComponentType } from 'react';

import type { Container, OutputKind, PreviewViewProps } from '@modules/capture-engine/contract';

import type { CameraSession } from './engine/CameraSession';
import type { FakeFile } from './FakeStorage';

type ContentId = FakeFile['contentId'];

/** Produces the bytes of both files of one take. */
export interface TakeEncoder {
  contentIds: Partial<Record<OutputKind, ContentId>>;
  finishFiles(): Promise<void>;
}

/** Draws and encodes for the fakes, which themselves handle only state and metadata. */
export interface MediaRenderer {
  createPreviewView(getSession: () => CameraSession | null): ComponentType<PreviewViewProps>;
  /** The encoder keeps both files as long as `getFrameCount` says, until `finishFiles`. */
  createTakeEncoder(
    session: CameraSession,
    container: Container,
    getFrameCount: () => number,
  ): TakeEncoder;
  renderStill(session: CameraSession, outputKind: OutputKind, hasLut: boolean): Promise<ContentId>;
  renderThumbnail(source: FakeFile): Promise<ContentId>;
  /** Awaits `reportProgress` between frames, and stops with its error when it rejects. */
  convertVideo(
    source: FakeFile,
    container: Container,
    reportProgress: (fraction: number) => Promise<void>,
  ): Promise<ContentId>;
  getContentUrl(contentId: string): string;
}

/** Produces no pixels and needs no timers, for tests in Node. */
export const metadataOnlyRenderer: MediaRenderer = {
  createPreviewView: () => () => null,
  createTakeEncoder: () => ({ contentIds: {}, async finishFiles() {} }),
  renderStill: async () => undefined,
  renderThumbnail: async () => undefined,
  async convertVideo(_source, _container, reportProgress) {
    for (const fraction of [0.25, 0.5, 0.75]) await reportProgress(fraction);
    return undefined;
  },
  getContentUrl: (contentId) => contentId,
};
