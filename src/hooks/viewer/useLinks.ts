import { useEffect, useEffectEvent } from 'react';
import { scheduleOnUI } from 'react-native-worklets';

import type { LinkTarget } from '@/domain/openPdf';
import { ask, attempt, showToast } from '@/store/notices';
import { DOUBLE_TAP_MS } from '@/store/tapShield';

import { usePorts } from '../usePorts';
import type { Markup } from './markup/createMarkup';
import type { Touch } from './markup/desk';
import type { usePdfStage } from './usePdfStage';

/** A tap on a link goes to its place in the document. An outside address is only shown, to be copied. */
export function useLinks(
  { pdf, store }: Markup,
  { viewpoint, jumpTo }: ReturnType<typeof usePdfStage>,
) {
  const { clipboard } = usePorts();

  async function offerAddress(address: string) {
    const isWanted = await ask({
      title: 'Link',
      items: [{ name: address, detail: 'This leads out of the document.' }],
      message: 'Deckle opens no outside address. Copy it to use it in another app.',
      confirmLabel: 'Copy',
    });
    if (isWanted) await clipboard.copy(address).then(() => showToast({ text: 'Copied' }));
  }

  const follow = useEffectEvent((target: LinkTarget) => {
    if ('address' in target) return attempt(offerAddress(target.address));
    const from = viewpoint.read();
    jumpTo(target.pageIndex, target.topPt / store.getState().pages[target.pageIndex].heightPt);
    showToast({
      text: `Went to page ${target.pageIndex + 1}`,
      action: { label: 'Go back', run: () => scheduleOnUI(viewpoint.moveTo, from) },
    });
  });

  const { zoom } = viewpoint;
  useEffect(() => {
    let latest: Touch | null = null;

    async function onTap(touch: Touch) {
      latest = touch;
      const { pageIndex, point, reachPt } = touch;
      const zoomBefore = zoom.get();
      const [target] = await Promise.all([
        // A page that cannot be read says so in its picture's place.
        pdf.findLink({ pageIndex, xPt: point[0], yPt: point[1], reachPt }).catch(() => null),
        // It may be the first half of a double tap, which zooms.
        new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS)),
      ]);
      if (target && touch === latest && zoom.get() === zoomBefore) follow(target);
    }

    const unsubscribe = store.subscribe(({ bareTap }, before) => {
      if (bareTap && bareTap !== before.bareTap) void onTap(bareTap);
    });
    return () => {
      latest = null;
      unsubscribe();
    };
  }, [pdf, store, zoom]);
}
