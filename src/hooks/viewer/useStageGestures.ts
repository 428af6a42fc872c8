import { useMemo } from 'react';
import { Gesture, type TouchData } from 'react-native-gesture-handler';
import { ReduceMotion, useSharedValue, withDecay } from 'react-native-reanimated';

import type { LiveViewpoint } from './useViewpoint';
import { scrollRanges, zoomedAbout } from './viewpoint';

// Body text on a full page comes to about the size of the app's own.
const DOUBLE_TAP_ZOOM = 2.5;
const DOUBLE_TAP_REACH = 40;
// Below this a page still looks unzoomed, so a double tap is meant to zoom in.
const NEARLY_UNZOOMED = 1.1;

const FLING = {
  // Carries about as far as Android's own lists do.
  deceleration: 0.999,
  // A fling continues the hand's own motion, and Android keeps it when animations are off.
  reduceMotion: ReduceMotion.Never,
};

function gripOf([first, second]: TouchData[]) {
  'worklet';
  const spread = Math.hypot(first.x - second.x, first.y - second.y);
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2, spread };
}

/** The touches that move a viewpoint, and the same moves as worklets for other kinds of input. */
export function useStageGestures(viewpoint: LiveViewpoint) {
  const hasPinched = useSharedValue(false);
  // Zero unless exactly two fingers are down.
  const lastSpread = useSharedValue(0);

  return useMemo(() => {
    const { extent, zoom, scrollX, scrollY, read, moveTo, glideTo } = viewpoint;

    const scrollBy = (across: number, down: number) => {
      'worklet';
      moveTo({ zoom: zoom.get(), scrollX: scrollX.get() + across, scrollY: scrollY.get() + down });
    };
    const toggleZoom = (x: number, y: number) => {
      'worklet';
      const wanted = zoom.get() < NEARLY_UNZOOMED ? DOUBLE_TAP_ZOOM : 1;
      glideTo(zoomedAbout(extent, read(), wanted, x, y));
    };
    // From the touches themselves: the pinch gesture's own scale starts late, so the page would
    // slip under the fingers, and in a browser its focus is measured from the window.
    const followGrip = (touches: TouchData[]) => {
      'worklet';
      if (touches.length !== 2) return;
      const { x, y, spread } = gripOf(touches);
      const growth = lastSpread.get() > 0 ? spread / lastSpread.get() : 1;
      lastSpread.set(spread);
      hasPinched.set(true);
      moveTo(zoomedAbout(extent, read(), zoom.get() * growth, x, y));
    };

    const pan = Gesture.Pan()
      .averageTouches(true)
      .onTouchesDown(({ allTouches }) =>
        lastSpread.set(allTouches.length === 2 ? gripOf(allTouches).spread : 0),
      )
      .onTouchesMove(({ allTouches }) => followGrip(allTouches))
      .onTouchesUp(() => lastSpread.set(0))
      .onBegin(() => {
        hasPinched.set(false);
        // A touch stops a fling.
        moveTo(read());
      })
      .onChange(({ changeX, changeY }) => scrollBy(-changeX, -changeY))
      .onEnd(({ velocityX, velocityY }, isLifted) => {
        // Fingers leave a pinch at speed, without meaning to throw the page.
        if (!isLifted || hasPinched.get()) return;
        const { across, down } = scrollRanges(extent, zoom.get());
        scrollX.set(withDecay({ ...FLING, velocity: -velocityX, clamp: across }));
        scrollY.set(withDecay({ ...FLING, velocity: -velocityY, clamp: down }));
      });

    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(DOUBLE_TAP_REACH)
      .onStart(({ x, y }) => toggleZoom(x, y));

    // The pinch is recognised only so that it cannot pass for a tap.
    const gesture = Gesture.Race(doubleTap, Gesture.Simultaneous(pan, Gesture.Pinch()));
    return { gesture, scrollBy, toggleZoom };
  }, [viewpoint, hasPinched, lastSpread]);
}
