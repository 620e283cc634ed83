// A no-break space keeps the last word of a wrapped title from standing alone.
export function getGateText(isCameraDenied: boolean, isMicrophoneDenied: boolean) {
  if (isCameraDenied && isMicrophoneDenied) {
    return {
      title: 'Camera and microphone are\u00A0off',
      message: 'Tallwide can’t record without them. Turn them on in Settings, then come back.',
    };
  }
  if (isCameraDenied || isMicrophoneDenied) {
    return {
      title: `${isCameraDenied ? 'Camera' : 'Microphone'} access is\u00A0off`,
      message: 'Tallwide can’t record without it. Turn it on in Settings, then come back.',
    };
  }
  return {
    title: 'One take. Tall and wide.',
    message: 'Tallwide records a vertical and a horizontal video at once. It never goes online.',
  };
}
