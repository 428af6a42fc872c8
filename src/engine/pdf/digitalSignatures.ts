import type { PDFDict } from '@cantoo/pdf-lib';

import type { Field } from './fieldTree';
import { dictAt, removeAt } from './objects';

/**
 * A signature covers the bytes of its own file, so in a rewritten one it would show as tampered with.
 * Its field stays, unsigned and with its picture. Tells whether there was one.
 */
export function removeSignatures(catalog: PDFDict, fields: Map<PDFDict, Field>): boolean {
  const signed = [...fields.values()].filter(
    ({ type, dict }) => type === 'Sig' && dictAt(dict, 'V'),
  );
  for (const { dict } of signed) removeAt(dict, 'V');
  removeAt(catalog, 'Perms', 'DSS', 'Legal');
  removeAt(dictAt(catalog, 'AcroForm'), 'SigFlags');
  return signed.length > 0;
}
