import type { GeometryPart } from '../geometry';
import { createPen } from '../pen';
import {
  mirrored,
  moved,
  oval,
  polygon,
  polyline,
  type Preset,
  type Presets,
  rectangle,
  shape,
  strokeOnly,
  together,
} from './kit';

/** Its sign is drawn from -1 to 1, and takes three quarters of the shorter side. */
const button =
  (...sign: GeometryPart[]): Preset =>
  ({ w, h, ss }) => {
    const reach = (ss * 3) / 8;
    const { parts } = moved(shape(null, ...sign), [reach, 0, 0, reach, w / 2, h / 2]);
    return shape(null, rectangle(0, 0, w, h), ...parts);
  };

const dark = (...paths: Parameters<typeof together>) => ({
  path: together(...paths),
  shading: 'darken',
});

const next = button(dark(polygon(-1, -1, 1, 0, -1, 1)));
const end = button(dark(polygon(-1, -1, 0.5, 0, -1, 1), rectangle(0.75, -1, 1, 1)));

const QUESTION_HOOK = createPen()
  .around([0, -0.43], [0.57, 0.57], 180, 255)
  .line(0.15, 0.5, -0.15, 0.5, -0.15, -0.15)
  .around([0, -0.43], [0.28, 0.28], 90, -270)
  .close();

const RETURN_ARROW = createPen()
  .around([-0.125, 0.125], [0.875, 0.875], 180, -180)
  .line(0.75, -0.5, 1, -0.5, 0.5, -1, 0, -0.5, 0.25, -0.5)
  .around([-0.125, 0.125], [0.375, 0.375], 0, 180)
  .line(-0.5, -0.5, -1, -0.5)
  .close();

export const ACTION_BUTTONS: Presets = {
  actionButtonBlank: button(),
  actionButtonForwardNext: next,
  actionButtonBackPrevious: mirrored(next),
  actionButtonEnd: end,
  actionButtonBeginning: mirrored(end),
  actionButtonHome: button(
    { path: rectangle(-0.75, 0, 0.75, 1), shading: 'darkenLess' },
    dark(polygon(0, -1, 1, 0, -1, 0), rectangle(-0.125, 0.5, 0.125, 1)),
  ),
  actionButtonInformation: button(dark(oval(0, 0, 1)), {
    path: together(oval(0, -0.6, 0.19), rectangle(-0.19, -0.3, 0.19, 0.75)),
    shading: 'lighten',
  }),
  actionButtonHelp: button(dark(QUESTION_HOOK, oval(0, 0.8, 0.2))),
  actionButtonReturn: button(dark(RETURN_ARROW)),
  actionButtonDocument: button(
    { path: polygon(-0.75, -1, 0.25, -1, 0.75, -0.5, 0.75, 1, -0.75, 1), shading: 'darkenLess' },
    dark(polygon(0.25, -1, 0.25, -0.5, 0.75, -0.5)),
  ),
  actionButtonSound: button(
    dark(polygon(-1, -0.375, -0.375, -0.375, 0.25, -1, 0.25, 1, -0.375, 0.375, -1, 0.375)),
    strokeOnly(...[-0.75, 0, 0.75].map((y) => polyline(0.5, y / 2, 1, y))),
  ),
  actionButtonMovie: button(
    dark(rectangle(-1, -0.5, 0.55, 0.55), polygon(0.55, -0.15, 1, -0.4, 1, 0.45, 0.55, 0.2)),
  ),
};
