import { LIBRARY_SORTS, LIBRARY_VIEWS } from '@/domain/listing';
import { SCRIPTS } from '@/domain/ports/recogniser';
import { SCAN_FORMATS } from '@/domain/scan';
import {
  DEFAULT_SETTINGS,
  RETENTION_CHOICES,
  SCAN_TEXT_CHOICES,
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
    librarySort: choose('librarySort', LIBRARY_SORTS),
    libraryView: choose('libraryView', LIBRARY_VIEWS),
    ocrScript: choose('ocrScript', SCRIPTS),
    scanText: choose('scanText', SCAN_TEXT_CHOICES),
  };
}

const KEYS = Object.keys(DEFAULT_SETTINGS) as (keyof Settings)[];

export async function updateSettings(tx: Sql, patch: Partial<Settings>): Promise<Settings> {
  const settings = { ...(await selectSettings(tx)), ...patch };
  await tx.run(
    `REPLACE INTO settings (id, ${KEYS.join()}) VALUES (1, ${KEYS.map(() => '?').join()})`,
    KEYS.map((key) => settings[key]),
  );
  return settings;
}
