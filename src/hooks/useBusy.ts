import { useState } from 'react';

import { showError } from '@/store/notices';

/** Runs a control's work, shows its failure, and says meanwhile that the control is busy. */
export function useBusy() {
  const [isBusy, setIsBusy] = useState(false);
  async function run(work: () => Promise<unknown>) {
    if (isBusy) return;
    setIsBusy(true);
    await work().catch(showError);
    setIsBusy(false);
  }
  return [isBusy, run] as const;
}
