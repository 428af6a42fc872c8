// An entry that breaks each promise about the bundle.
import 'canvaskit-wasm/package.json';
import 'react-native-web/package.json';

import '../../../dev/hermes/cases';

export const title = Buffer.from('Deckle');
export const loadTool = (name: string) => import(/* @metro-ignore */ name);
