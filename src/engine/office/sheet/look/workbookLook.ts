import type { Task } from '@/domain/task';

import type { Typesetter } from '../../../typeset/typesetter';
import { readTheme } from '../../drawingMl/theme';
import type { Workbook } from '../model';
import { createPalette } from './styles/palette';
import { readStyles, type Styles } from './styles/styles';

/** What all sheets share. It is good until an edit adds a style. */
export interface WorkbookLook {
  workbook: Workbook;
  styles: Styles;
  typesetter: Typesetter;
  /** The unit of column widths. */
  digitPt: number;
}

export async function readWorkbookLook(
  workbook: Workbook,
  typesetter: Typesetter,
  task: Task,
): Promise<WorkbookLook> {
  const theme = await readTheme(workbook.parts, workbook.mainPart, task);
  const styles = readStyles(workbook, createPalette(workbook.styles, theme));
  return { workbook, styles, typesetter, digitPt: typesetter.widthOf('0', styles.usualFont) };
}
