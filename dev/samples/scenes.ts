import type { SamplePhoto } from './catalog';
import { felt, gingham, oak, paleLaminate, slate, walnut } from './studio/desks';
import { AFTERNOON, hand, heldPhone, LAMP, OVERCAST } from './studio/light';
import type { DeskScene, FlatScene } from './studio/photograph';
import { fadedTillPrint, pencil } from './studio/sheet';

/** Each is named for its file in papers/. */
export const DESK_SCENES: Record<SamplePhoto, DeskScene> = {
  lease: {
    desk: oak,
    pose: { aim: [5, 14], distanceMm: 305, pitchDeg: 15, yawDeg: -4, rollDeg: -4 },
    lighting: {
      color: AFTERNOON,
      brightestAt: [-60, -70],
      reachMm: 520,
      shadow: { outline: heldPhone, at: [92, 140], turnDeg: -32, blurMm: 13, depth: 0.36 },
    },
  },
  leaflet: {
    desk: felt,
    pose: { aim: [-4, 9], distanceMm: 218, pitchDeg: 11, yawDeg: 8, rollDeg: 6 },
    lighting: { color: OVERCAST, brightestAt: [50, -50], reachMm: 380 },
  },
  receipt: {
    desk: walnut,
    pose: { aim: [0, 7], distanceMm: 198, pitchDeg: 13, yawDeg: 5, rollDeg: -8 },
    wear: { folds: [0.31, 0.66], inkLeft: fadedTillPrint },
    lighting: { color: LAMP, brightestAt: [-30, -40], reachMm: 330 },
  },
  payslip: {
    desk: paleLaminate,
    pose: { aim: [-1, 13], distanceMm: 298, pitchDeg: 10, yawDeg: 7, rollDeg: 3 },
    wear: { folds: [0.5] },
    lighting: {
      color: OVERCAST,
      brightestAt: [-90, -60],
      reachMm: 600,
      shadow: { outline: heldPhone, at: [-48, 128], turnDeg: 22, blurMm: 11, depth: 0.4 },
    },
  },
  notes: {
    desk: gingham,
    pose: { aim: [-8, 12], distanceMm: 228, pitchDeg: 17, yawDeg: -6, rollDeg: 9 },
    wear: { inkLeft: pencil },
    lighting: { color: AFTERNOON, brightestAt: [40, -40], reachMm: 460 },
  },
  letter: {
    desk: slate,
    pose: { aim: [8, 28], distanceMm: 315, pitchDeg: 25, yawDeg: -8, rollDeg: -7 },
    wear: { folds: [1 / 3, 2 / 3] },
    lighting: {
      color: LAMP,
      brightestAt: [-70, -80],
      reachMm: 480,
      shadow: { outline: hand, at: [84, 96], turnDeg: -42, blurMm: 8, depth: 0.48 },
    },
  },
};

/** Light bad enough that no single threshold parts ink from paper. */
export const FLAT_SCENES: Record<string, FlatScene & { paper: SamplePhoto; dpi: number }> = {
  'hand-shadow': {
    paper: 'letter',
    dpi: 170,
    wear: { folds: [1 / 3, 2 / 3] },
    lighting: {
      color: AFTERNOON,
      brightestAt: [-60, -90],
      reachMm: 420,
      shadow: { outline: hand, at: [38, 44], turnDeg: -35, blurMm: 4, depth: 0.75 },
    },
  },
  'dim-lamp': {
    paper: 'payslip',
    dpi: 170,
    lighting: { color: LAMP, brightestAt: [90, -130], reachMm: 230 },
  },
  'faded-till': {
    paper: 'receipt',
    dpi: 240,
    wear: { folds: [0.31, 0.66], inkLeft: fadedTillPrint },
    lighting: {
      color: OVERCAST,
      brightestAt: [0, -80],
      reachMm: 340,
      shadow: { outline: heldPhone, at: [32, 70], turnDeg: -18, blurMm: 8, depth: 0.5 },
    },
  },
};
