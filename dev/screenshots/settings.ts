import type { Visitor } from './tour';

export async function settings({ tap, shot }: Visitor) {
  await tap('Settings', 'tab');
  await shot('settings');
  await tap(/^Theme/);
  await shot('theme');
  await tap('Cancel');
  await tap(/^Privacy No account/);
  await shot('privacy');
  await tap('Back');
}
