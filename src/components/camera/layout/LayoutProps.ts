import type { CameraLayout } from './cameraLayout';

export interface LayoutProps {
  layout: CameraLayout;
  onOpenFormats: () => void;
  onOpenGuides: () => void;
}
