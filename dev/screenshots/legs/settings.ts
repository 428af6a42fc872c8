import type { Visitor } from '../visitor';

export async function settings({ tap, shot }: Visitor) {
  await tap('Settings', 'tab');
  await shot('settings');
  await tap(/^Theme/);
  await shot('theme');
  await tap('Cancel');
  await tap(/^Signatures/);
  await shot('signatures-empty');
  await tap('Back');
  await tap(/^Recycler/);
  await shot('retention');
  await tap('Cancel');
  await tap(/^Privacy No account/);
  await shot('privacy');
  await tap('Back');
}
