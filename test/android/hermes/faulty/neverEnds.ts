export const cases = { wait: () => new Promise(() => {}) };
