import { registerRootComponent } from 'expo';

import { createApp } from '@/createApp';
import { useStartUp } from '@/store/startUp';

import { chosenCamera, mountDevPage } from './page';
import { keepHeldTouchesFromScrolling } from './standins/browser/heldTouch';
import { createBrowserPorts } from './standins/browser/ports';

export async function startApp() {
  mountDevPage({
    async addSample(file) {
      const start = useStartUp.getState();
      if (start.stage !== 'open') throw new Error('The library is not open');
      await start.services.library.addFile(file, null);
    },
  });
  keepHeldTouchesFromScrolling();
  registerRootComponent(createApp(await createBrowserPorts(chosenCamera())));
}
