import { record } from '../../../../dev/bench/filters/record';
import { photograph, printPage, storePhoto, writeLines } from '../../../support/litPages';

export async function makeInputs() {
  const print = printPage(
    (pen) => {
      writeLines(pen, 30, 20);
      pen.fill([20, 200, 170, 30], '#246');
    },
    { dpi: 50 },
  );
  const { ports, page } = await storePhoto(
    photograph(print, (x) => Array(3).fill(x < 0.6 ? 0.9 : 0.5)),
  );
  return record(ports, {
    page: { ...page, filter: 'bw' },
    output: { format: 'pdf', size: 'full' },
  });
}
