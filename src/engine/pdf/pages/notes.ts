import { dictAt, itemsAt, key, valueAt } from '../objects';
import type { Selection } from './selection';

export const NOTES = {
  signature: 'The digital signature was removed, as it holds only for the original.',
  restrictions: 'Limits on printing and copying were not carried over.',
  tags: 'Tags for screen readers were left out.',
  xfa: 'The Adobe-only (XFA) version of the form was left out.',
  calculations: 'Form totals keep their values, but are no longer worked out anew.',
  attachments: 'Files attached to the whole document were left out.',
  credits: 'The title and author of the whole document were left out.',
  laterCredits: 'The titles and authors of all but the first file were left out.',
};

/** What a user might miss of this source. */
export function notesOn({ source: { catalog, wasSigned, wasEncrypted }, isWhole }: Selection) {
  const attached = dictAt(dictAt(catalog, 'Names'), 'EmbeddedFiles');
  const hasAttachments = ['Names', 'Kids'].some((name) => itemsAt(attached, name).length > 0);
  return [
    wasSigned && NOTES.signature,
    wasEncrypted && NOTES.restrictions,
    catalog.has(key('StructTreeRoot')) && NOTES.tags,
    valueAt(dictAt(catalog, 'AcroForm'), 'XFA') && NOTES.xfa,
    !isWhole && hasAttachments && NOTES.attachments,
  ].filter((note) => typeof note === 'string');
}
