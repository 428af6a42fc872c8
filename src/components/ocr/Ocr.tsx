import { TOOLS } from '@/components/tools/toolList';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useOcrSource } from '@/hooks/ocr/useOcrForm';

import { OcrForm } from './OcrForm';
import { OcrSources } from './OcrSources';

export function Ocr() {
  const { document, choose, clear, pickFromGallery } = useOcrSource();
  return (
    <Screen avoidsKeyboard>
      <Header title={TOOLS.ocr.label} />
      {document && <OcrForm key={document.path} document={document} onChange={clear} />}
      {document === null && <OcrSources onChoose={choose} onGallery={pickFromGallery} />}
    </Screen>
  );
}
