export const title = Buffer.from('Deckle');
