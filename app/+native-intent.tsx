/** Any app can send a link to the main activity. None may choose the screen or its parameters. */
export function redirectSystemPath(): string {
  return '/';
}
