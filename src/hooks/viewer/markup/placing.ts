import type { PageRegion } from '@/domain/openPdf';
import type { PageSize } from '@/domain/geometry';
import { isBoxed, keepOnPage } from '@/domain/markGeometry';
import type { Signature } from '@/domain/marks';

import type { Desk, Spot } from './desk';

// Of the part of the page in view.
const IMAGE_SHARE = 0.6;
const SIGNATURE_DEPTH = 0.6;

/** About the room on a form's line. What is less than twice as wide as high is taken for initials. */
function usualRoom({ widthPx, heightPx }: Signature, page: PageSize): PageSize {
  const sidePt = page.widthPt / (page.widthPt > page.heightPt ? Math.SQRT2 : 1);
  return { widthPt: sidePt * 0.3, heightPt: sidePt * (widthPx < 2 * heightPx ? 0.045 : 0.075) };
}

/** Puts signatures and pictures on the page, selected and ready to be moved. */
export function createPlacing({ documentId, services, ports, store, land, select }: Desk) {
  const { marks, signatures, picks } = services;
  const lastMarkOf = new Map<string, string>();
  let lastSignatureId: string | undefined;
  let shown: PageRegion = { leftPt: 0, topPt: 0, ...store.getState().pages[0] };
  let isPlacing = false;

  const spotInView = (depth = 0.5): Spot => ({
    pageIndex: store.getState().currentPageIndex,
    point: [shown.leftPt + shown.widthPt / 2, shown.topPt + shown.heightPt * depth],
  });

  function around({ pageIndex, point }: Spot, { widthPt, heightPt }: PageSize) {
    const box = {
      leftPt: point[0] - widthPt / 2,
      topPt: point[1] - heightPt / 2,
      widthPt,
      heightPt,
    };
    return { pageIndex, within: keepOnPage(box, store.getState().pages[pageIndex]) };
  }

  /** The second tap of a double tap places nothing. */
  async function alone(place: () => Promise<{ id: string } | undefined>) {
    if (isPlacing) return;
    isPlacing = true;
    const mark = await place().finally(() => (isPlacing = false));
    if (mark) select(mark.id);
  }

  /** It comes at the size that it was last given. */
  async function addSignature(signature: Signature, spot: Spot) {
    const { pages, marks: placed } = store.getState();
    const last = placed.filter(isBoxed).find(({ id }) => id === lastMarkOf.get(signature.id));
    const room = last?.box ?? usualRoom(signature, pages[spot.pageIndex]);
    const mark = await marks.addSignature(documentId, signature.id, around(spot, room));
    lastMarkOf.set(signature.id, mark.id);
    lastSignatureId = signature.id;
    return mark;
  }

  const placeSignature = (signature: Signature, spot = spotInView(SIGNATURE_DEPTH)) =>
    alone(() => land(() => addSignature(signature, spot)));

  async function pickImage() {
    const room = { widthPt: shown.widthPt * IMAGE_SHARE, heightPt: shown.heightPt * IMAGE_SHARE };
    const purpose = { kind: 'mark', documentId, ...around(spotInView(), room) } as const;
    const [file] = await picks.pick(ports.gallery, purpose, { multiple: false });
    return file && land(() => marks.addImage(documentId, file, purpose));
  }

  return {
    spotInView,
    placeSignature,
    openPad: (spot?: Spot) => store.setState({ pad: { spot } }),
    closePad: () => store.setState({ pad: null }),

    lookAt(currentPageIndex: number, region: PageRegion) {
      shown = region;
      if (currentPageIndex === store.getState().currentPageIndex) return;
      store.setState({ currentPageIndex });
    },

    /** With the signature that was used last, or else by way of the pad. */
    async signAt(spot: Spot) {
      const saved = await signatures.list();
      const signature = saved.find(({ id }) => id === lastSignatureId) ?? saved.at(0);
      if (signature) await placeSignature(signature, spot);
      else store.setState({ pad: { spot } });
    },

    placeImage: () => alone(() => pickImage().finally(services.holdIncoming())),
  };
}
