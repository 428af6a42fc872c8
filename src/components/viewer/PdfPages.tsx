import { useMemo } from 'react';

import type { OpenPdf } from '@/domain/engine';
import { layOutPages } from '@/hooks/viewer/pageLayout';
import { usePagePictures } from '@/hooks/viewer/usePagePictures';
import { useViewpoint } from '@/hooks/viewer/useViewpoint';
import type { Size } from '@/utils/fit';

import { INDICATOR_ROOM, PageIndicator } from './PageIndicator';
import { Paper } from './Paper';
import { PictureLayer } from './PictureLayer';
import { Stage } from './Stage';
import { ViewerFailure } from './ViewerFailure';

interface PdfPagesProps {
  name: string;
  pdf: OpenPdf;
  stage: Size;
}

export function PdfPages({ name, pdf, stage }: PdfPagesProps) {
  const layout = useMemo(() => layOutPages(pdf.pages, stage, INDICATOR_ROOM), [pdf, stage]);
  const viewpoint = useViewpoint(layout);
  const { near, byPage, failure, retry } = usePagePictures(pdf, layout, viewpoint);

  if (failure) return <ViewerFailure error={failure} onRetry={retry} />;
  return (
    <>
      <Stage label={name} viewpoint={viewpoint}>
        {near.map((index) => (
          <Paper
            key={index}
            label={`Page ${index + 1}`}
            frame={layout.frames[index]}
            viewpoint={viewpoint}
          >
            <PictureLayer
              pictures={byPage[index]}
              unitsPerPt={layout.frames[index].width / pdf.pages[index].widthPt}
            />
          </Paper>
        ))}
      </Stage>
      <PageIndicator layout={layout} viewpoint={viewpoint} />
    </>
  );
}
