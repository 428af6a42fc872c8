import { RICH_BODY, RICH_PARTS, TRACKING } from '../../../engine/office/word/edit/richDocument';
import { wordFile } from '../../../support/wordEditing';

export const makeInputs = async () => ({
  plain: wordFile(RICH_BODY, RICH_PARTS),
  tracked: wordFile(RICH_BODY, { ...RICH_PARTS, ...TRACKING }),
});
