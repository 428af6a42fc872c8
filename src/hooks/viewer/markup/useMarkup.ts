import { useEffect, useMemo } from 'react';

import type { OpenPdf } from '@/domain/openPdf';
import { attempt } from '@/store/notices';

import { usePorts } from '../../usePorts';
import { useServices } from '../../useServices';
import { createMarkup } from './createMarkup';

export function useMarkup(documentId: string, pdf: OpenPdf) {
  const services = useServices();
  const ports = usePorts();
  const markup = useMemo(
    () => createMarkup({ documentId, pdf, services, ports }),
    [documentId, pdf, services, ports],
  );
  useEffect(() => attempt(markup.refresh()), [markup]);
  return markup;
}
