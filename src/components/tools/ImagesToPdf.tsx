import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ChoiceTiles } from '@/components/ui/ChoiceTiles';
import { DEFAULT_PAPER, type PaperChoice } from '@/domain/tools';
import { useImport } from '@/hooks/imports/useImport';
import { useToolForm } from '@/hooks/tools/useToolForm';

import { TOOLS } from './toolList';
import { ToolScreen } from './ToolScreen';

const PAPERS = [
  { value: 'a4', label: 'A4', hint: '210 × 297 mm' },
  { value: 'letter', label: 'Letter', hint: '8.5 × 11 in' },
  { value: 'fit', label: 'Fit', hint: 'As the picture' },
] as const;

export function ImagesToPdf() {
  const form = useToolForm(TOOLS.imagesToPdf);
  const [paper, setPaper] = useState<PaperChoice>(DEFAULT_PAPER);
  const importFiles = useImport();
  const { types, route } = TOOLS.imagesToPdf;
  const pickPhotos = () =>
    importFiles({ folderId: form.folderId, types, photosFor: route }).then(form.add);
  return (
    <ToolScreen
      tool={TOOLS.imagesToPdf}
      form={form}
      options={{ kind: 'imagesToPdf', paper }}
      actionLabel="Create PDF"
      otherSource={
        <Button label="Gallery" icon="images-outline" look="tinted" onPress={pickPhotos} />
      }
    >
      <ChoiceTiles label="Page size" tiles={PAPERS} chosen={paper} onChoose={setPaper} />
    </ToolScreen>
  );
}
