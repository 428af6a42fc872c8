import { useMemo } from 'react';
import { Gesture, type TouchData } from 'react-native-gesture-handler';
import { ReduceMotion, useSharedValue, withDecay, withTiming } from 'react-native-reanimated';

import { DOUBLE_TAP_MS } from '@/store/tapShield';

import type { Hand, Release } from './hand';
import type { StagePoint } from './placedPage';
import type { LiveViewpoint } from './useViewpoint';
import { scrollRanges, zoomedAbout } from './viewpoint';

// Body text on a full page comes to about the size of the app's own.
const DOUBLE_TAP_ZOOM = 2.5;
const DOUBLE_TAP_REACH = 40;
// Below this a page still looks unzoomed, so a double tap is meant to zoom in.
const NEARLY_UNZOOMED = 1.1;
// Both are Android's own.
const TAP_TREMOR = 8;
const LONG_PRESS_MS = 400;

const FLING = {
  // Carries about as far as Android's own lists do.
  deceleration: 0.999,
  // A fling continues the hand's own motion, and Android keeps it when animations are off.
  reduceMotion: ReduceMotion.Never,
};
// A page thrown this fast is still running for this long, and a touch then only means to stop it.
const THROW = { speed: 400, runMs: 600 };

/** A finger that has been alone on the stage since it landed. */
interface LoneFinger {
  from: StagePoint;
  isTaken: boolean;
  isDrag: boolean;
  mayTap: boolean;
}

function gripOf([first, second]: TouchData[]) {
  'worklet';
  const spread = Math.hypot(first.x - second.x, first.y - second.y);
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2, spread };
}

/**
 * The touches that move a viewpoint, and the same moves as worklets for other kinds of input.
 * A lone finger is offered to the hand first.
 */
export function useStageGestures(viewpoint: LiveViewpoint, hand: Hand) {
  // Fingers leave a pinch or a stroke at speed, without meaning to throw the page.
  const mayFling = useSharedValue(true);
  // Zero unless exactly two fingers are down.
  const lastSpread = useSharedValue(0);
  const lone = useSharedValue<LoneFinger | null>(null);
  const runLeft = useSharedValue(0);

  return useMemo(() => {
    const { extent, zoom, scrollX, scrollY, read, moveTo, glideTo } = viewpoint;
    const { isReading, pressFinger, holdFinger, moveFinger, releaseFinger, tapFinger } = hand;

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
      const { x, y, spread } = gripOf(touches);
      const growth = lastSpread.get() > 0 ? spread / lastSpread.get() : 1;
      lastSpread.set(spread);
      mayFling.set(false);
      moveTo(zoomedAbout(extent, read(), zoom.get() * growth, x, y));
    };
    const followLone = ({ x, y }: TouchData) => {
      'worklet';
      const finger = lone.get();
      if (!finger) return;
      const isDrag = finger.isDrag || Math.hypot(x - finger.from.x, y - finger.from.y) > TAP_TREMOR;
      if (isDrag !== finger.isDrag) lone.set({ ...finger, isDrag });
      if (finger.isTaken) moveFinger({ x, y }, isDrag);
    };
    const dropLone = (how: Release) => {
      'worklet';
      if (lone.get()?.isTaken) releaseFinger(how);
      lone.set(null);
    };

    const pan = Gesture.Pan()
      .averageTouches(true)
      .onTouchesDown(({ allTouches }) => {
        lastSpread.set(allTouches.length === 2 ? gripOf(allTouches).spread : 0);
        if (allTouches.length > 1) return dropLone('cancelled');
        const from = { x: allTouches[0].x, y: allTouches[0].y };
        const mayTap = runLeft.get() === 0;
        lone.set({ from, isTaken: pressFinger(from), isDrag: false, mayTap });
        runLeft.set(0);
      })
      .onTouchesMove(({ allTouches }) =>
        allTouches.length === 2 ? followGrip(allTouches) : followLone(allTouches[0]),
      )
      .onTouchesUp(() => {
        lastSpread.set(0);
        const finger = lone.get();
        if (!finger) return;
        if (finger.isTaken) mayFling.set(false);
        dropLone(finger.isDrag ? 'dragged' : 'tapped');
        if (finger.mayTap && !finger.isDrag) tapFinger(finger.from);
      })
      .onBegin(() => {
        mayFling.set(true);
        // A touch stops a fling.
        moveTo(read());
      })
      .onChange(({ changeX, changeY }) => {
        if (!lone.get()?.isTaken) scrollBy(-changeX, -changeY);
      })
      .onEnd(({ velocityX, velocityY }, isLifted) => {
        if (!isLifted || !mayFling.get()) return;
        const { across, down } = scrollRanges(extent, zoom.get());
        scrollX.set(withDecay({ ...FLING, velocity: -velocityX, clamp: across }));
        scrollY.set(withDecay({ ...FLING, velocity: -velocityY, clamp: down }));
        runLeft.set(Math.hypot(velocityX, velocityY) > THROW.speed ? 1 : 0);
        runLeft.set(withTiming(0, { duration: THROW.runMs, reduceMotion: FLING.reduceMotion }));
      })
      .onFinalize(() => dropLone('cancelled'));

    const doubleTap = Gesture.Tap()
      .enabled(isReading)
      .numberOfTaps(2)
      // On Android the library would wait 200 ms, which is less than the system does.
      .maxDelay(DOUBLE_TAP_MS)
      .maxDistance(DOUBLE_TAP_REACH)
      .onStart(({ x, y }) => toggleZoom(x, y));

    const longPress = Gesture.LongPress()
      .enabled(isReading)
      .minDuration(LONG_PRESS_MS)
      .onStart(() => {
        const finger = lone.get();
        if (!finger || finger.isTaken || finger.isDrag) return;
        lone.set({ ...finger, isTaken: holdFinger(finger.from), mayTap: false });
      });

    // The pinch is recognised only so that it cannot pass for a tap.
    const gesture = Gesture.Race(doubleTap, Gesture.Simultaneous(pan, Gesture.Pinch(), longPress));
    return { gesture, scrollBy, toggleZoom };
  }, [viewpoint, hand, mayFling, lastSpread, lone, runLeft]);
}
