import { encode } from 'jpeg-js';

import { toHermesInputs } from '../../../../dev/bench/corners/hermesInputs';
import { drawScene } from '../../../../dev/bench/corners/scenes/scene';

export function makeInputs() {
  const { pixels } = drawScene(1, { paper: 'leaflet', desk: 'cloth', framing: 'near' }, 1.5);
  const { widthPx: width, heightPx: height, rgba: data } = pixels;
  return toHermesInputs(new Uint8Array(encode({ width, height, data }, 90).data));
}
