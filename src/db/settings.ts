import { SCAN_FORMATS } from '@/domain/scan';
import {
  DEFAULT_SETTINGS,
  RETENTION_CHOICES,
  type Settings,
  THEME_CHOICES,
} from '@/domain/settings';

import type { Sql } from './database';

/** A value that is missing, or is none of the choices, reads as its default. */
export async function selectSettings(sql: Sql): Promise<Settings> {
  const row = await sql.first<Record<keyof Settings, unknown>>('SELECT * FROM settings');
  const choose = <Key extends keyof Settings>(key: Key, choices: readonly Settings[Key][]) =>
    choices.find((choice) => choice === row?.[key]) ?? DEFAULT_SETTINGS[key];
  return {
    theme: choose('theme', THEME_CHOICES),
    retentionDays: choose('retentionDays', RETENTION_CHOICES),
    defaultExport: choose('defaultExport', SCAN_FORMATS),
  };
}

export const saveSettings = (sql: Sql, { theme, retentionDays, defaultExport }: Settings) =>
  sql.run('REPLACE INTO settings (id, theme, retentionDays, defaultExport) VALUES (1, ?, ?, ?)', [
    theme,
    retentionDays,
    defaultExport,
  ]);
