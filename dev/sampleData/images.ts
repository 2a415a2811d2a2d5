import {createRandom, pickRandom, type Random} from './random';
import {
  createEllipsePath,
  LANDMARKS,
  OBJECTS,
  PICTURE_HEIGHT,
  PICTURE_WIDTH,
  type Landmark,
  type ImageSubject,
  type Shape,
} from './shapes';

const PIXELS_PER_UNIT = 3;
const BEACH_TOP = 252;

const LITTER: ImageSubject[] = [
  'bottle',
  'can',
  'rope',
  'wrapper',
  'fragment',
  'cap',
];

const SHORE: Shape[] = [
  ['#CDE8F6', 'M0 0H300V400H0Z'],
  ['#F4FAFD', 'M36 62h52M52 53h22M132 92h34', 11],
  ['#3FA3D8', 'M0 140H300V400H0Z'],
  ['#74BFE6', 'M40 170h30M196 150h26M120 178h40M240 184h28', 2],
  ['#F4FAFD', 'M0 196C90 184 190 220 300 204V400H0Z'],
  ['#DCC79C', 'M0 208C90 196 190 232 300 216V400H0Z'],
  ['#E9D7B0', 'M0 222C90 210 190 246 300 230V400H0Z'],
];

type Context = OffscreenCanvasRenderingContext2D;

function createContext(): Context {
  const context = new OffscreenCanvas(
    PICTURE_WIDTH * PIXELS_PER_UNIT,
    PICTURE_HEIGHT * PIXELS_PER_UNIT,
  ).getContext('2d')!;
  context.scale(PIXELS_PER_UNIT, PIXELS_PER_UNIT);
  context.lineCap = 'round';
  context.lineJoin = 'round';
  return context;
}

function drawShapes(context: Context, shapes: Shape[]): void {
  for (const [color, path, strokeWidth] of shapes) {
    if (strokeWidth) {
      context.strokeStyle = color;
      context.lineWidth = strokeWidth;
      context.stroke(new Path2D(path));
    } else {
      context.fillStyle = color;
      context.fill(new Path2D(path));
    }
  }
}

function drawObject(
  context: Context,
  object: ImageSubject,
  placement: {x: number; y: number; scale: number; angle: number},
): void {
  context.save();
  context.translate(placement.x, placement.y);
  context.scale(placement.scale, placement.scale);
  context.rotate(placement.angle);
  drawShapes(context, OBJECTS[object]);
  context.restore();
}

function createPebbles(
  random: Random,
  top: number,
  maxRadius: number,
): Shape[] {
  return Array.from({length: 70}, () => {
    const radius = random(0.3, 1) * maxRadius;
    const x = random(0, PICTURE_WIDTH);
    const y = random(top, PICTURE_HEIGHT);
    return ['#D9C496', createEllipsePath(x, y, radius, radius * 0.6)];
  });
}

/** The sun's position follows `hour`. */
export function drawBeach(
  landmark: Landmark,
  litterCount: number,
  hour: number,
): OffscreenCanvas {
  const context = createContext();
  const random = createRandom(`${landmark} ${litterCount}`);
  drawShapes(context, [
    ...SHORE,
    ['#FFE2A3', createEllipsePath(90 + hour * 11, 128 - hour * 4.5, 22)],
    ...LANDMARKS[landmark],
    ...createPebbles(random, BEACH_TOP + 30, 2),
  ]);
  for (let index = 0; index < litterCount; index += 1) {
    const x = random(0, PICTURE_WIDTH);
    // The top right of the beach is left clear for the landmarks.
    const y = random(BEACH_TOP + x / 8, PICTURE_HEIGHT);
    drawObject(context, pickRandom(random, LITTER), {
      x,
      y,
      scale: 0.6 + (y - BEACH_TOP) / 150,
      angle: random(0, 2 * Math.PI),
    });
  }
  return context.canvas;
}

export function drawCloseUp(object: ImageSubject): OffscreenCanvas {
  const context = createContext();
  drawShapes(context, [
    ['#E9D7B0', 'M0 0H300V400H0Z'],
    ['#DCC79C', 'M0 0H300V70C200 96 100 40 0 66Z'],
    ['#F4FAFD', 'M0 0H300V34C200 60 100 4 0 30Z'],
    ...createPebbles(createRandom(object), 90, 5),
  ]);
  drawObject(context, object, {x: 150, y: 210, scale: 10, angle: -0.4});
  return context.canvas;
}
