import { expect, test, vi } from 'vitest';

import { DEFAULT_SETTINGS } from '@/domain/settings';

import { startTestPhone } from '../support/testPhone';

test('settings start at their defaults, and two changes made at once both outlast a restart', async () => {
  const { phone, services } = await startTestPhone();
  const onChange = vi.fn();
  services.changes.subscribe('settings', onChange);
  expect(await services.settings.read()).toEqual(DEFAULT_SETTINGS);

  await Promise.all([
    services.settings.update({ theme: 'dark' }),
    services.settings.update({ retentionDays: 7 }),
  ]);

  expect(onChange).toHaveBeenCalledTimes(2);
  const { settings } = await phone.restart();
  expect(await settings.read()).toEqual({ ...DEFAULT_SETTINGS, theme: 'dark', retentionDays: 7 });
});

test('a damaged setting reads as its default, and the others are kept', async () => {
  const { phone, services } = await startTestPhone();
  await services.settings.update({ defaultExport: 'png' });
  await phone.sql("UPDATE settings SET theme = 'plaid', retentionDays = 0");

  expect(await services.settings.read()).toEqual({ ...DEFAULT_SETTINGS, defaultExport: 'png' });
});
