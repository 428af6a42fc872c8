import { BUSY_WORKBOOK } from '../../../engine/office/sheet/busyWorkbook';

export const makeInputs = async () => ({ workbook: BUSY_WORKBOOK });
