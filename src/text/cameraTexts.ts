const MAX_DISPLAYED_MINUTES = 999;
// A drag formats the zoom on every frame, and `toLocaleString` creates a formatter per call.
const ZOOM_FORMAT = new Intl.NumberFormat(undefined, { maximumFractionDigits: 1 });

/** Rounds down, so that the text never promises more time than there is. */
export function formatTimeLeft(secondsLeft: number): { amount: string; unit: string } {
  const minutes = Math.floor(secondsLeft / 60);
  if (minutes > MAX_DISPLAYED_MINUTES) {
    return { amount: String(Math.floor(minutes / 60)), unit: 'h' };
  }
  return { amount: minutes < 1 ? '<1' : String(minutes), unit: 'min' };
}

export function formatZoom(zoomFactor: number): string {
  return `${ZOOM_FORMAT.format(zoomFactor)}×`;
}

export function formatExposureBias(biasEv: number): string {
  const magnitude = Math.abs(biasEv).toFixed(1);
  if (Number(magnitude) === 0) return '0.0 EV';
  return `${biasEv > 0 ? '+' : '−'}${magnitude} EV`;
}
