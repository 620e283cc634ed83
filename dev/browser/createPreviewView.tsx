import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import type { OutputKind, PreviewViewProps } from '@modules/capture-engine/contract';

import { getContext } from './canvas';
import { drawOutput } from './drawOutput';
import type { CameraSession } from '../fakes/engine/CameraSession';

const PREVIEW_FPS = 20;
const MAX_PIXEL_RATIO = 2;

export function createPreviewView(scene: ImageBitmap, getSession: () => CameraSession | null) {
  const latestCanvasByKind = new Map<OutputKind, HTMLCanvasElement>();

  return function PreviewView({ outputKind, style }: PreviewViewProps) {
    const canvasRef = useRef<HTMLCanvasElement>(null);

    useEffect(() => {
      const canvas = canvasRef.current;
      if (!canvas) return;
      latestCanvasByKind.set(outputKind, canvas);
      const timer = setInterval(() => {
        const session = getSession();
        if (latestCanvasByKind.get(outputKind) !== canvas || session?.state !== 'running') return;
        const pixelRatio = Math.min(window.devicePixelRatio, MAX_PIXEL_RATIO);
        canvas.width = canvas.clientWidth * pixelRatio;
        canvas.height = canvas.clientHeight * pixelRatio;
        drawOutput(getContext(canvas), scene, session, outputKind, { isPreview: true });
      }, 1000 / PREVIEW_FPS);
      return () => clearInterval(timer);
    }, [outputKind]);

    return (
      <View style={[style, { pointerEvents: 'none', overflow: 'hidden' }]}>
        <canvas
          ref={canvasRef}
          data-testid={`${outputKind}-preview-canvas`}
          style={{ position: 'absolute', width: '100%', height: '100%' }}
        />
      </View>
    );
  };
}
