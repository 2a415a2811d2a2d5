export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the offset of the photo's centre from the frame's centre. */
export interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = {scale: 1, x: 0, y: 0};

/** A 2048 px photo then has about one pixel per dp on a phone. */
const MAX_SCALE = 6;

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Scales by `factor`, and keeps what is under the frame's point `focus`. */
export function scaleAround(
  zoom: Zoom,
  factor: number,
  focus: Point,
  frame: Size,
): Zoom {
  const scale = clampValue(zoom.scale * factor, 1, MAX_SCALE);
  const scaleOffset = (offset: number, focusOffset: number) =>
    focusOffset + ((offset - focusOffset) * scale) / zoom.scale;
  return {
    scale,
    x: scaleOffset(zoom.x, focus.x - frame.width / 2),
    y: scaleOffset(zoom.y, focus.y - frame.height / 2),
  };
}

/** Limits the offset, so that no edge of the photo moves inside the frame. */
export function clampOffset(
  {scale, x, y}: Zoom,
  frame: Size,
  aspectRatio: number,
): Zoom {
  const width = scale * Math.min(frame.width, frame.height * aspectRatio);
  const maxX = Math.max(0, (width - frame.width) / 2);
  const maxY = Math.max(0, (width / aspectRatio - frame.height) / 2);
  return {scale, x: clampValue(x, -maxX, maxX), y: clampValue(y, -maxY, maxY)};
}
