import { penAt } from '../pen';
import { polyline, type Preset, type Presets, shape, type Size, strokeOnly, upended } from './kit';

/** The corners of an elbow connector, as x and y in turn. */
type Route = (size: Size, ...adjusts: (number | undefined)[]) => number[];

const TWO_LEGS: Route = ({ w, h }) => [0, 0, w, 0, w, h];
const THREE_LEGS: Route = ({ w, h }, x = 0.5) => [0, 0, w * x, 0, w * x, h, w, h];
const FOUR_LEGS: Route = ({ w, h }, x = 0.5, y = 0.5) =>
  [0, 0, w * x, 0, w * x, h * y].concat(w, h * y, w, h);
const FIVE_LEGS: Route = ({ w, h }, x = 0.5, y = 0.5, last = 0.5) =>
  [0, 0, w * x, 0, w * x, h * y].concat(w * last, h * y, w * last, h, w, h);

const bent =
  (route: Route): Preset =>
  (...given) =>
    shape(null, strokeOnly(polyline(...route(...given))));

/** Rounds each corner, from the middle of the leg before it to the middle of the leg after. */
const curved =
  (route: Route): Preset =>
  (...given) => {
    const points = route(...given);
    const pen = penAt(0, 0);
    let [fromX, fromY] = [0, 0];
    for (let at = 2; at + 2 < points.length; at += 2) {
      const [x, y, nextX, nextY] = points.slice(at);
      const isLast = at + 4 === points.length;
      const [toX, toY] = isLast ? [nextX, nextY] : [(x + nextX) / 2, (y + nextY) / 2];
      pen.curve((fromX + x) / 2, (fromY + y) / 2, (x + toX) / 2, (y + toY) / 2, toX, toY);
      [fromX, fromY] = [toX, toY];
    }
    return shape(null, strokeOnly(pen.end()));
  };

const straight = bent(({ w, h }) => [0, 0, w, h]);

export const CONNECTORS: Presets = {
  line: straight,
  lineInv: upended(straight),
  straightConnector1: straight,
  bentConnector2: bent(TWO_LEGS),
  bentConnector3: bent(THREE_LEGS),
  bentConnector4: bent(FOUR_LEGS),
  bentConnector5: bent(FIVE_LEGS),
  curvedConnector2: curved(TWO_LEGS),
  curvedConnector3: curved(THREE_LEGS),
  curvedConnector4: curved(FOUR_LEGS),
  curvedConnector5: curved(FIVE_LEGS),
};
