import { toAppError } from '@/domain/errors';
import type { IncomingFile } from '@/domain/ports/files';

import { SAMPLE_DOCUMENTS, sampleUrl, type SampleDocument } from '../samples/catalog';
import { find, fromTemplate } from './templates';

export type AddSample = (file: IncomingFile) => Promise<void>;

export function offerDocuments(panel: HTMLElement, addSample: AddSample) {
  const status = find(panel, '[role=status]');

  function report(outcome: 'adding' | 'added' | 'failed', message: string) {
    status.dataset.outcome = outcome;
    status.textContent = message;
    // A button that is truly disabled would lose the keyboard's focus.
    for (const button of panel.querySelectorAll('button')) {
      button.ariaDisabled = String(outcome === 'adding');
    }
  }

  async function add(samples: SampleDocument[]) {
    if (status.dataset.outcome === 'adding') return;
    for (const { file, name } of samples) {
      report('adding', `Adding ${name}…`);
      try {
        await addSample({ uri: sampleUrl(file), name });
      } catch (error) {
        const { message, reason } = toAppError(error);
        return report('failed', `${name} was not added. ${message}. ${reason}`);
      }
    }
    const subject = samples.length === 1 ? `${samples[0].name} is` : `All ${samples.length} are`;
    report('added', `${subject} in the library.`);
  }

  for (const sample of SAMPLE_DOCUMENTS) {
    const row = fromTemplate('document');
    find<HTMLImageElement>(row, 'img').src = sampleUrl(sample.cover);
    find(row, 'h3').textContent = sample.name;
    find(row, 'p').textContent = sample.summary;
    const button = find(row, 'button');
    button.ariaLabel = `Add ${sample.name}`;
    button.addEventListener('click', () => add([sample]));
    find(panel, '.documents').append(row);
  }
  find(panel, '.add-all').addEventListener('click', () => add(SAMPLE_DOCUMENTS));
}
