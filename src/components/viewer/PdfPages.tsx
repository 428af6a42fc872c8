import { memo } from 'react';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { Markup } from '@/hooks/viewer/markup/createMarkup';
import { useArtStore } from '@/hooks/viewer/markup/markArt';
import { useToolHand } from '@/hooks/viewer/markup/useToolHand';
import type { Finding } from '@/hooks/viewer/search/createFinding';
import { useMatchInView } from '@/hooks/viewer/search/useMatchInView';
import { useLinks } from '@/hooks/viewer/useLinks';
import { usePdfStage } from '@/hooks/viewer/usePdfStage';
import { attempt } from '@/store/notices';
import type { Size } from '@/utils/fit';

import { InkOverlay } from './markup/InkOverlay';
import { SelectedMark } from './markup/SelectedMark';
import { SelectedText } from './markup/SelectedText';
import { PageIndicator } from './PageIndicator';
import { PdfPage } from './PdfPage';
import { Stage } from './Stage';
import { FOOTROOM, StageControls } from './StageControls';
import { ViewerFailure } from './ViewerFailure';

interface PdfPagesProps {
  name: string;
  markup: Markup;
  finding: Finding;
  stage: Size;
  readingPlace: number;
}

function PagesOnStage(props: PdfPagesProps) {
  const { name, markup, finding, stage, readingPlace } = props;
  const scene = usePdfStage(markup, stage, FOOTROOM, readingPlace);
  const { pages, viewpoint, pictures, nearPages, pageIndex, jumpTo } = scene;
  const toolHand = useToolHand(markup, viewpoint, nearPages);
  const artStore = useArtStore();
  const isDrawing = useStore(markup.store, (state) => state.tool === 'ink');
  useMatchInView(finding, markup.readText, scene);
  useLinks(markup, scene);

  const actions = [
    { label: 'Select this page’s text', run: () => attempt(markup.selectPageText(pageIndex)) },
    { label: 'Select the next mark', run: markup.selectNextMark },
    { label: 'Add text', run: () => markup.startTyping(markup.spotInView()) },
  ];
  const overStage = { markup, viewpoint, nearPages, toolHand };

  if (pictures.failure) return <ViewerFailure error={pictures.failure} onRetry={pictures.retry} />;
  return (
    <>
      <Stage label={name} viewpoint={viewpoint} hand={toolHand.hand} actions={actions}>
        {nearPages.map((page) => (
          <PdfPage
            key={page.pageIndex}
            {...page}
            pictures={pictures.byPage[page.pageIndex]}
            viewpoint={viewpoint}
            markup={markup}
            finding={finding}
            artStore={artStore}
            liveMark={toolHand.liveMark}
          />
        ))}
      </Stage>
      {isDrawing && <InkOverlay viewpoint={viewpoint} toolHand={toolHand} />}
      <SelectedMark {...overStage} />
      <SelectedText {...overStage} />
      <StageControls markup={markup}>
        <PageIndicator pageIndex={pageIndex} pageCount={pages.length} onGo={jumpTo} />
      </StageControls>
    </>
  );
}

// Without a comparison, React 19.2 leaves this component's effect events as they were at its first render.
export const PdfPages = memo(PagesOnStage, shallow);
