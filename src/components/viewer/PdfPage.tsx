import { memo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { inPaintOrder } from '@/domain/markGeometry';
import type { Markup } from '@/hooks/viewer/markup/createMarkup';
import type { ArtStore } from '@/hooks/viewer/markup/markArt';
import type { ToolHand } from '@/hooks/viewer/markup/useToolHand';
import type { PagePictures } from '@/hooks/viewer/pagePictures';
import type { PlacedPage } from '@/hooks/viewer/placedPage';
import type { Finding } from '@/hooks/viewer/search/createFinding';
import type { LiveViewpoint } from '@/hooks/viewer/useViewpoint';

import { HighlightLayer, SelectionLayer } from './markup/HighlightLayer';
import { MarkCanvas } from './markup/MarkCanvas';
import { Paper } from './Paper';
import { PictureLayer, type Tile } from './PictureLayer';
import { MatchLayer } from './search/MatchLayer';

interface PdfPageProps extends PlacedPage, Pick<ToolHand, 'liveMark'> {
  pictures: PagePictures | undefined;
  viewpoint: LiveViewpoint;
  markup: Markup;
  finding: Finding;
  artStore: ArtStore;
}

/** One page with all that lies on it. The layers share the page's transform, so none can lag. */
export const PdfPage = memo(function PdfPage(props: PdfPageProps) {
  const { pictures, viewpoint, markup, finding, artStore, liveMark, ...page } = props;
  const { pageIndex, left, top, widthPt, heightPt, unitsPerPt } = page;
  const frame = { left, top, width: widthPt * unitsPerPt, height: heightPt * unitsPerPt };
  const marks = useStore(
    markup.store,
    useShallow((state) =>
      inPaintOrder(
        state.marks.filter((mark) => mark.pageIndex === pageIndex && mark.kind !== 'highlight'),
      ),
    ),
  );
  const selectedId = useStore(markup.store, (state) =>
    marks.some(({ id }) => id === state.selectedId) ? state.selectedId : null,
  );

  const drawing = { marks, selectedId, liveMark, artStore };
  const drawMarks = (tile: Tile) => <MarkCanvas {...tile} {...drawing} />;
  const layer = { markup, pageIndex, unitsPerPt };
  return (
    <Paper label={`Page ${pageIndex + 1}`} frame={frame} viewpoint={viewpoint}>
      <PictureLayer
        page={page}
        pictures={pictures}
        drawOver={marks.length > 0 ? drawMarks : undefined}
      />
      <HighlightLayer {...layer} />
      <MatchLayer {...layer} finding={finding} />
      <SelectionLayer {...layer} />
    </Paper>
  );
});
