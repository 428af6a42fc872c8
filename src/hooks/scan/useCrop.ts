import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { turnCorners } from '@/domain/cropHandles';
import { type Corners, WHOLE_PHOTO } from '@/domain/geometry';
import type { Rotation, ScanPage } from '@/domain/scan';
import { ask, showError } from '@/store/notices';

import { pageEditorOf } from '../navigation';
import { useBackButton } from '../useBackButton';
import { useServices } from '../useServices';

const DISCARD = {
  title: 'Discard this crop?',
  message: 'The page keeps the crop that it had.',
  confirmLabel: 'Discard',
  isDestructive: true,
};

const isSame = (one: Corners, other: Corners) => one.join() === other.join();

/** The crop being edited, on the photo as the page is turned. Nothing is stored until `apply`. */
export function useCrop(page: ScanPage) {
  const { scans } = useServices();
  const { id, rotation } = page;
  const corners = useSharedValue(turnCorners(page.corners, rotation));
  const stored = useRef(page.corners);
  const [search, setSearch] = useState<'idle' | 'running' | 'failed'>(
    page.cropSource === 'unsure' ? 'failed' : 'idle',
  );

  useEffect(() => scans.darkroom.focus(id), [scans, id]);

  // Detection that ends while this screen is open moves only handles that are still untouched.
  useEffect(() => {
    const isUntouched = isSame(corners.get(), turnCorners(stored.current, rotation));
    stored.current = page.corners;
    if (isUntouched) corners.set(turnCorners(page.corners, rotation));
  }, [corners, page.corners, rotation]);

  async function findCorners() {
    const before = corners.get();
    setSearch('running');
    const found = await scans.findCorners(id).catch(showError);
    setSearch(found?.isSure ? 'idle' : 'failed');
    if (found?.isSure && isSame(corners.get(), before)) {
      corners.set(turnCorners(found.corners, rotation));
    }
  }

  const backToEditor = () => router.dismissTo(pageEditorOf(page.sessionId));

  function apply() {
    const upright = turnCorners(corners.get(), ((360 - rotation) % 360) as Rotation);
    scans.setCorners(id, upright).catch(showError);
    backToEditor();
  }

  async function close() {
    const isUntouched = isSame(corners.get(), turnCorners(page.corners, rotation));
    if (isUntouched || (await ask(DISCARD))) backToEditor();
  }
  useBackButton(close);

  return { corners, search, findCorners, takeWhole: () => corners.set(WHOLE_PHOTO), apply, close };
}
