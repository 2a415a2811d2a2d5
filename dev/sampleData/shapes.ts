/** Shapes use a 300 × 400 coordinate system. */
export const PICTURE_WIDTH = 300;
export const PICTURE_HEIGHT = 400;

/** `path` is SVG path data. With `strokeWidth` it is stroked, not filled. */
export type Shape = [color: string, path: string, strokeWidth?: number];

export function createEllipsePath(
  x: number,
  y: number,
  radiusX: number,
  radiusY = radiusX,
): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0`;
}

export const LANDMARKS = {
  cove: [
    ['#A3BDB0', 'M0 96C50 92 96 122 190 140H0Z'],
    ['#7C9C88', 'M0 108C40 108 70 138 124 148C90 156 40 156 0 160Z'],
  ],
  pier: [
    ['#6B5542', 'M118 158v22M150 160v28M184 162v34M222 164v40M264 168v48', 5],
    ['#8F7359', 'M104 152L300 160V176L104 160Z'],
    ['#F7FAFC', 'M112 152l3-36h10l3 37Z'],
    ['#D9534F', 'M114 128h12l1 10h-14ZM112 116l8-10 8 10Z'],
  ],
  rocks: [
    [
      '#73828C',
      'M-5 226l14-44 30-14 30 22 14 38ZM206 236l18-36 36-12 45 20v34Z',
    ],
    ['#94A2AB', 'M9 182l30-14 8 58H-5ZM224 200l36-12-6 50-48-2Z'],
    ['#5E6C76', 'M60 236l12-20 24 2 14 20Z'],
    ['#8FD0EE', createEllipsePath(226, 256, 44, 8)],
  ],
  river: [
    ['#7C9C88', 'M300 112C250 110 226 134 180 140H300Z'],
    [
      '#3FA3D8',
      'M150 196C160 240 250 244 300 286V244C262 228 232 222 224 196Z',
    ],
    ['#6C9460', 'M16 250l-6-40M22 250l2-48M28 250l12-38M44 254l2-30', 2.5],
  ],
  dunes: [
    ['#DCC593', 'M0 168C60 150 110 214 190 240C120 252 50 250 0 258Z'],
    [
      '#7FA268',
      'M22 168l-8-24M28 168v-30M34 169l10-24M78 186l-4-22M84 189l8-22',
      2.5,
    ],
    ['#8F7359', 'M214 250v-26M246 256v-30M282 262v-34M214 232l90 10', 3],
  ],
  harbour: [
    ['#87949D', 'M0 138H170l10 26L0 196Z'],
    ['#B3BEC5', 'M0 132H168l2 8L0 148Z'],
    ['#F7FAFC', 'M142 133l3-44h12l3 44Z'],
    ['#3E8E5E', 'M144 104h14l1 12h-16ZM142 89l9-11 9 11Z'],
  ],
} satisfies Record<string, Shape[]>;
export type Landmark = keyof typeof LANDMARKS;

/** Each object is about 20 units wide and centred on the origin. */
export const OBJECTS = {
  bottle: [
    ['#7FC3E6', 'M-10-3H4l4 2v2L4 3H-10Z'],
    ['#F7FAFC', 'M-6-3h6v6h-6Z'],
    ['#2B72B8', 'M8-1.5h2.5v3H8Z'],
  ],
  can: [
    ['#C3CCD2', 'M-6-3H6v6H-6Z'],
    ['#D9534F', 'M-5-3H5v6H-5Z'],
  ],
  rope: [
    ['#2E8B7A', 'M-11 4C-4 9 6 4 3-2S-8-4-4 1 8 2 11-5', 1.4],
    ['#8FD3C2', 'M-11 4C-4 9 6 4 3-2S-8-4-4 1 8 2 11-5', 0.3],
  ],
  wrapper: [['#F7FAFC', 'M-6-4L0-2 6-5 5 1 7 4 0 3-5 5-4 0Z']],
  fragment: [['#343B40', 'M-5-2L3-3 5 1-2 3Z']],
  cap: [['#F0A63A', createEllipsePath(0, 0, 2.5)]],
  beads: [
    [
      '#FFFFFF',
      'M-9 1h0M-7-2h0M-6 3h0M-4 0h0M-2-4h0M-1 2h0M1-1h0M3 4h0M4-3h0M6 1h0M8-2h0M9 3h0',
      1.3,
    ],
    ['#7FC3E6', 'M-5-4h0M1 5h0M7 5h0M-10-3h0', 1],
  ],
  syringe: [
    ['#73828C', 'M5 0h6M-10 0h4M-10-1.5v3', 0.5],
    ['#F7FAFC', 'M-7-1.5H4v3H-7Z'],
    ['#F07F3A', 'M4-1h2v2H4ZM-7-2.5h.7v5H-7Z'],
    ['#73828C', 'M-4-1.5v1M-2-1.5v1M0-1.5v1M2-1.5v1', 0.2],
  ],
  canister: [
    ['#2B72B8', 'M-6-6H3L6-3V9H-6Z'],
    ['#343B40', 'M-5-8h3v2h-3Z'],
    ['#F7FAFC', 'M-4-1H4V6H-4Z'],
    ['#F0A63A', 'M0 0L3 5H-3Z'],
  ],
} satisfies Record<string, Shape[]>;
export type ImageSubject = keyof typeof OBJECTS;
