import {
  createPicture,
  FilterMode,
  MipmapMode,
  Skia,
  type SkPath,
  type SkPicture,
} from '@shopify/react-native-skia';
import { useEffect, useMemo, useState } from 'react';

import type { BoxedMark, InkMark, TextMark } from '@/domain/marks';
import type { StoredPath } from '@/domain/ports/files';
import { showError } from '@/store/notices';

import { usePorts } from '../../usePorts';
import { useServices } from '../../useServices';
import { pathOfStrokes } from '../useWetInk';

/** What a boxed mark is drawn with, at a size of its own. */
export type Art = { width: number } & ({ picture: SkPicture } | { outline: SkPath });

export type ArtStore = ReturnType<typeof useArtStore>;

/** Marks that differ only in place, size or colour share their art. */
const keyOf = (mark: BoxedMark) =>
  mark.kind === 'text'
    ? `${(mark.box.widthPt / mark.fontSizePt).toFixed(3)} ${mark.text}`
    : mark.picturePath;

/** Makes each picture, outline and path once, however many pages and canvases show it. */
export function useArtStore() {
  const { files } = usePorts();
  const { marks } = useServices();

  return useMemo(() => {
    const loading = new Map<string, Promise<void>>();
    const loaded = new Map<string, Art | null>();
    const inkPaths = new WeakMap<InkMark, SkPath>();

    async function loadOutline({ text, fontSizePt, box: { widthPt } }: TextMark) {
      const layout = await marks.layOutText({ text, fontSizePt, widthPt });
      const outline = Skia.Path.MakeFromSVGString(layout.outline);
      return outline && { outline, width: widthPt };
    }
    async function loadPicture(path: StoredPath) {
      // A copy, as Skia on the phone takes a view's whole buffer.
      const data = Skia.Data.fromBytes((await files.read(path)).slice());
      const image = Skia.Image.MakeImageFromEncoded(data);
      if (!image) return null;
      // Skia's own Image element never uses mipmaps, and a reduced signature would come out ragged.
      const picture = createPicture((canvas) =>
        canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear),
      );
      return { picture, width: image.width() };
    }
    async function make(mark: BoxedMark) {
      const art = await (mark.kind === 'text' ? loadOutline(mark) : loadPicture(mark.picturePath));
      loaded.set(keyOf(mark), art);
    }

    return {
      artOf: (mark: BoxedMark) => loaded.get(keyOf(mark)),
      load(mark: BoxedMark) {
        if (!loading.has(keyOf(mark))) loading.set(keyOf(mark), make(mark).catch(showError));
        return loading.get(keyOf(mark))!;
      },
      pathOf(mark: InkMark) {
        if (!inkPaths.has(mark)) inkPaths.set(mark, pathOfStrokes(mark.strokes));
        return inkPaths.get(mark)!;
      },
    };
  }, [files, marks]);
}

export function useArt(store: ArtStore, mark: BoxedMark) {
  const [, setArrived] = useState(() => store.artOf(mark));
  useEffect(() => void store.load(mark).then(() => setArrived(store.artOf(mark))), [store, mark]);
  return store.artOf(mark);
}
