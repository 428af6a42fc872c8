import type { WordEdit } from '@/domain/word';

import { refusal } from '../body/change';
import type { Caret, Draft } from '../draft';
import { addParagraph, appendParagraph } from './add';
import { setEmphasis } from './emphasis';
import { setHeading } from './heading';
import { joinParagraphs } from './join';
import { addBullet, leaveList, setListLevel } from './list';
import { deleteObject, deleteParagraph } from './remove';
import { tickBox } from './tick';
import { typeText } from './typing';

/** Gives the caret's new place, where the edit moves it. */
export async function makeEdit(draft: Draft, edit: WordEdit): Promise<Caret | void> {
  switch (edit.kind) {
    case 'type':
      return typeText(draft, edit);
    case 'emphasis':
      return setEmphasis(draft, edit);
    case 'join':
      return joinParagraphs(draft, edit.paragraph);
    case 'add':
      return addParagraph(draft, edit);
    case 'append':
      return appendParagraph(draft);
    case 'delete':
      return deleteParagraph(draft, edit.paragraph);
    case 'heading':
      return setHeading(draft, edit.paragraph, edit.level);
    case 'list':
      return (edit.list === 'none' ? leaveList : addBullet)(draft, edit.paragraph);
    case 'level':
      return setListLevel(draft, edit.paragraph, edit.level);
    case 'tick':
      return tickBox(draft, edit.paragraph, edit.at);
    case 'deleteObject':
      return deleteObject(draft, edit.paragraph, edit.object);
    default:
      throw refusal('A newer Deckle made this change. Update Deckle.');
  }
}
