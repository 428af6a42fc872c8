export const DEV_PORT = process.env.DECKLE_PORT || '8081';
export const DEV_ORIGIN = `http://localhost:${DEV_PORT}`;
