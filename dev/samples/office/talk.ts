import { deckParts } from './talk/deckParts';
import { SLIDES } from './talk/slides';
import { zipParts } from './zipParts';

export const build = () => zipParts(deckParts(SLIDES));
