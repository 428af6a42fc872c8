import { PRODUCER } from '../file/writePdf';
import { fresh, isString, setAt, valueAt } from '../objects';
import { NOTES } from './notes';
import type { Selection } from './selection';

const CREDITS = ['Title', 'Author'];

/**
 * A merge has the title and author of its first file. A part has neither, as they may speak of the
 * pages left out.
 */
export function gatherInformation(notes: Set<string>) {
  const information = fresh.obj({ Producer: PRODUCER });
  let isFirst = true;
  return {
    information,
    add({ source, isWhole }: Selection) {
      for (const name of CREDITS) {
        const [value, kept] = [valueAt(source.information, name), valueAt(information, name)];
        if (!isString(value) || value.decodeText().trim() === '') continue;
        if (!isWhole) notes.add(NOTES.credits);
        else if (isFirst) setAt(information, name, value);
        else if (!isString(kept) || kept.decodeText() !== value.decodeText()) {
          notes.add(NOTES.laterCredits);
        }
      }
      isFirst = false;
    },
  };
}
