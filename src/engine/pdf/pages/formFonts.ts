import type { PDFDict } from '@cantoo/pdf-lib';

import { toName } from '../file/tokens';
import { byteString, dictAt, fresh, key, setAt, valueAt } from '../objects';
import { keyOf } from './nameTree';
import type { Selection } from './selection';
import { unusedName } from './unusedName';

const FONT_CHOICE = /\/([^\s/]+)(?=\s+[-+.\d]+\s+Tf)/g;

/**
 * The fonts in which a reader sets what is typed into a field. A form has one list of them, so a name
 * that two sources use is changed. Only fonts that a kept field or comment names are taken.
 */
export function gatherFormFonts() {
  const fonts = fresh.obj({});

  /** Gives a function that takes over the font that a draft names in its default appearance. */
  function adoptFrom({ source, copier }: Selection) {
    const listed = dictAt(dictAt(dictAt(source.catalog, 'AcroForm'), 'DR'), 'Font');
    const newNames = new Map<string, string>();

    function adopt(name: string): string {
      const font = listed?.get(toName(name));
      if (font && !newNames.has(name)) {
        const unused = unusedName(name, (other) => fonts.has(toName(other)));
        fonts.set(toName(unused), copier.copy(font));
        newNames.set(name, unused);
      }
      return newNames.get(name) ?? name;
    }

    return (draft: PDFDict) => {
      const appearance = draft.has(key('DA')) && keyOf(valueAt(draft, 'DA'));
      if (!appearance) return;
      setAt(
        draft,
        'DA',
        byteString(appearance.replace(FONT_CHOICE, (_, name) => `/${adopt(name)}`)),
      );
    };
  }

  return { adoptFrom, resources: () => (fonts.keys().length > 0 ? { Font: fonts } : undefined) };
}
