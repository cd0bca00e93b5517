/** A crop that always lies inside its image. Gestures call these functions on the UI thread. */
import type { CropRectangle, LocalImage } from '@/services/imagePicker';

const MAX_ZOOM = 4;

export interface CropBounds extends Pick<LocalImage, 'width' | 'height'> {
  aspectRatio: number;
}

/** The centre is in the image's pixels. At zoom 1 the crop is as large as the image allows. */
export interface Framing {
  centerX: number;
  centerY: number;
  zoom: number;
}

function clampNumber(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

export function getCropWidth(bounds: CropBounds, zoom: number): number {
  'worklet';
  return Math.min(bounds.width, bounds.height * bounds.aspectRatio) / zoom;
}

function clampFraming(bounds: CropBounds, framing: Framing): Framing {
  'worklet';
  const zoom = clampNumber(framing.zoom, 1, MAX_ZOOM);
  const halfWidth = getCropWidth(bounds, zoom) / 2;
  const halfHeight = halfWidth / bounds.aspectRatio;
  return {
    centerX: clampNumber(framing.centerX, halfWidth, bounds.width - halfWidth),
    centerY: clampNumber(framing.centerY, halfHeight, bounds.height - halfHeight),
    zoom,
  };
}

export function getInitialFraming(bounds: CropBounds): Framing {
  return { centerX: bounds.width / 2, centerY: bounds.height / 2, zoom: 1 };
}

/** Moves the crop over the image. `offset` is in units of the crop's width. */
export function moveFraming(
  bounds: CropBounds,
  framing: Framing,
  offset: { x: number; y: number },
): Framing {
  'worklet';
  const cropWidth = getCropWidth(bounds, framing.zoom);
  return clampFraming(bounds, {
    centerX: framing.centerX + offset.x * cropWidth,
    centerY: framing.centerY + offset.y * cropWidth,
    zoom: framing.zoom,
  });
}

export function zoomFraming(bounds: CropBounds, framing: Framing, factor: number): Framing {
  'worklet';
  return clampFraming(bounds, { ...framing, zoom: framing.zoom * factor });
}

/** Rounds inwards, because the native cropper rejects a rectangle that exceeds the image. */
export function getCropRectangle(bounds: CropBounds, framing: Framing): CropRectangle {
  const width = Math.max(1, Math.floor(getCropWidth(bounds, framing.zoom)));
  const height = clampNumber(Math.round(width / bounds.aspectRatio), 1, bounds.height);
  return {
    originX: clampNumber(Math.round(framing.centerX - width / 2), 0, bounds.width - width),
    originY: clampNumber(Math.round(framing.centerY - height / 2), 0, bounds.height - height),
    width,
    height,
  };
}
