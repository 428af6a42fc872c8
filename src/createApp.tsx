import { ExpoRoot } from 'expo-router';
import type { ComponentType } from 'react';

import type { Ports } from '@/domain/ports';
import { PortsContext } from '@/hooks/usePorts';

const routes = require.context('../app', true, /\.tsx$/);

/** `HiddenViews` are those that a port needs mounted, such as the PDF reader's WebView. */
export function createApp(ports: Ports, HiddenViews?: ComponentType) {
  return function App() {
    return (
      <PortsContext value={ports}>
        {HiddenViews && <HiddenViews />}
        <ExpoRoot context={routes} />
      </PortsContext>
    );
  };
}
