export const cases = { base64: () => Buffer.from('Deckle').toString('base64') };
