import { useEffect, useMemo } from 'react';

import type { Document } from '@/domain/document';
import type { OpenPdf } from '@/domain/openPdf';
import { attempt } from '@/store/notices';

import { usePorts } from '../../usePorts';
import { useServices } from '../../useServices';
import { createPageTexts } from '../pageTexts';
import { createMarkup } from './createMarkup';

export function useMarkup({ id: documentId, path }: Document, pdf: OpenPdf) {
  const services = useServices();
  const ports = usePorts();
  const markup = useMemo(() => {
    const texts = createPageTexts(pdf, services.ocr.scannedPagesOf({ id: documentId, path }, pdf));
    return createMarkup({ documentId, pdf, texts, services, ports });
  }, [documentId, path, pdf, services, ports]);
  useEffect(() => attempt(markup.refresh()), [markup]);
  return markup;
}
