import type { OutputKind } from '@modules/capture-engine/contract';

// Every rendered file has this size, whatever size the fakes report.
const LONG_SIDE_PX = 800;
const SHORT_SIDE_PX = 450;

export function getContext(canvas: HTMLCanvasElement): CanvasRenderingContext2D {
  // Without `willReadFrequently`, each encoded frame is read back from the GPU process.
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  if (!context) throw new Error('The canvas has no 2D context');
  return context;
}

/** Creates a 9:16 or a 16:9 canvas. */
export function createContext(outputKind: OutputKind): CanvasRenderingContext2D {
  const canvas = document.createElement('canvas');
  canvas.width = outputKind === 'vertical' ? SHORT_SIDE_PX : LONG_SIDE_PX;
  canvas.height = outputKind === 'vertical' ? LONG_SIDE_PX : SHORT_SIDE_PX;
  return getContext(canvas);
}

/** `toBlob` would wait for idle time, which a page that is recording may not have. */
export function encodeJpeg({ canvas }: CanvasRenderingContext2D): Blob {
  const base64 = canvas.toDataURL('image/jpeg', 0.85).replace(/^.*,/, '');
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  return new Blob([bytes]);
}
