import { registerRootComponent } from 'expo';

import { createApp } from '@/createApp';
import type { Services } from '@/services/openServices';
import { useStartUp } from '@/store/startUp';

import { chosenCamera, mountDevPage } from './page';
import { letFieldsSetSelection } from './standins/browser/fieldSelection';
import { followBrowserFontSize } from './standins/browser/fontScale';
import { keepHeldTouchesFromScrolling } from './standins/browser/heldTouch';
import { createBrowserPorts } from './standins/browser/ports';

export async function startApp() {
  const opening = new Promise<Services>((resolve) =>
    useStartUp.subscribe((start) => start.stage === 'open' && resolve(start.services)),
  );
  mountDevPage({
    addSample: async (file) => void (await (await opening).library.addFile(file, null)),
  });
  keepHeldTouchesFromScrolling();
  letFieldsSetSelection();
  followBrowserFontSize();
  registerRootComponent(createApp(await createBrowserPorts(chosenCamera())));
}
