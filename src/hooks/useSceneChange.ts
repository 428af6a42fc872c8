import { useLayoutEffect } from 'react';

import { shieldFromSecondTap } from '@/store/tapShield';

/** For a part that puts other controls under the finger when it comes, goes, or `scene` changes. */
export function useSceneChange(scene?: unknown) {
  useLayoutEffect(() => {
    shieldFromSecondTap();
    return shieldFromSecondTap;
  }, [scene]);
}
