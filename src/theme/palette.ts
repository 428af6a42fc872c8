import { createContext, use } from 'react';

import { DARK, LIGHT } from './colors';

export const PaletteContext = createContext(LIGHT);

export const useColors = () => use(PaletteContext);

export const useIsDark = () => useColors() === DARK;
