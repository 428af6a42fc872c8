import type { Size } from '@/utils/fit';

/**
 * The transform that scales a view, laid out at its parent's top left, and puts that corner at
 * `x`, `y`. Layout would round the place to a pixel, an error that zooming multiplies.
 */
export function placedAt(x: number, y: number, scale: number, { width, height }: Size) {
  'worklet';
  // A view is scaled about its middle.
  return [
    { translateX: x + (width * (scale - 1)) / 2 },
    { translateY: y + (height * (scale - 1)) / 2 },
    { scale },
  ];
}

/** A picture that starts between two pixels is blurred across them. */
export function onPixel(length: number, pixelRatio: number) {
  'worklet';
  return Math.round(length * pixelRatio) / pixelRatio;
}
