import { useEffect, useState } from 'react';

import type { Licences } from '@/domain/licences';
import { showError } from '@/store/notices';

/** Undefined until they are loaded, which happens on first use. */
export function useLicences() {
  const [licences, setLicences] = useState<Licences>();
  useEffect(() => {
    import('../../../assets/generated/licences.json').then(
      (loaded) => setLicences(loaded.default as Licences),
      showError,
    );
  }, []);
  return licences;
}
