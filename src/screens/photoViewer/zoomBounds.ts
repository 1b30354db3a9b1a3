export interface Size {
  width: number;
  height: number;
}

/** The size at which `contentFit="contain"` draws `photoSize` on `pageSize`. */
export function computeFittedSize(photoSize: Size, pageSize: Size): Size {
  const scale = Math.min(pageSize.width / photoSize.width, pageSize.height / photoSize.height);
  return { width: photoSize.width * scale, height: photoSize.height * scale };
}

/** Limits `offset` along one axis, so that no edge of the zoomed photo is dragged inside the page. */
export function clampOffset(offset: number, zoomedLength: number, pageLength: number): number {
  'worklet';
  const maxOffset = Math.max((zoomedLength - pageLength) / 2, 0);
  return Math.min(Math.max(offset, -maxOffset), maxOffset);
}
