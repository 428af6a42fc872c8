import '@/device/polyfills';

import { registerRootComponent } from 'expo';

import { createApp } from '@/createApp';
import { createDevicePorts } from '@/device/ports';

const { ports, PdfHostView } = createDevicePorts();
registerRootComponent(createApp(ports, PdfHostView));
