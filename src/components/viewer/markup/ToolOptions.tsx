import { useStore } from 'zustand';

import { SignatureStrip } from '@/components/signatures/SignatureStrip';
import type { PageSize } from '@/domain/geometry';
import type { Mark } from '@/domain/marks';
import type { Markup } from '@/hooks/viewer/markup/createMarkup';
import { selectedMarkOf } from '@/hooks/viewer/markup/desk';
import { hasPen, type Pen, penSizeOn, usePens } from '@/hooks/viewer/markup/pens';

import { PenOptions } from './PenOptions';
import { Tray } from './Tray';

function penOf(mark: Mark, page: PageSize): Pen | undefined {
  if (!('color' in mark)) return undefined;
  const sizePt = mark.kind === 'ink' ? mark.widthPt : mark.kind === 'text' ? mark.fontSizePt : 0;
  return { color: mark.color, sizePt: Math.round(sizePt / penSizeOn(page, 1)) };
}

/** The options of the selected mark, or else of the tool, if it has any. */
export function ToolOptions({ markup }: { markup: Markup }) {
  const tool = useStore(markup.store, (state) => state.tool);
  const pages = useStore(markup.store, (state) => state.pages);
  const selected = useStore(markup.store, selectedMarkOf);
  const pens = usePens();
  const kind = selected && hasPen(selected.kind) ? selected.kind : tool;

  if (hasPen(kind)) {
    const pen = (selected && penOf(selected, pages[selected.pageIndex])) ?? pens[kind];
    return (
      <PenOptions
        key={kind}
        kind={kind}
        pen={pen}
        onChange={(change) => markup.setPen(kind, change)}
      />
    );
  }
  return (
    kind === 'signature' && (
      <Tray>
        <SignatureStrip onChoose={markup.placeSignature} onAdd={() => markup.openPad()} />
      </Tray>
    )
  );
}
