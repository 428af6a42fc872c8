import type { LibrarySort, LibraryView } from './listing';
import { DEFAULT_SCRIPT, type Script } from './ports/recogniser';
import type { ScanFormat } from './scan';

export const THEME_CHOICES = ['light', 'dark', 'system'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

export const RETENTION_CHOICES = [7, 30, 90] as const;
export type RetentionDays = (typeof RETENTION_CHOICES)[number];

export const SCAN_TEXT_CHOICES = ['none', 'searchable'] as const;

export interface Settings {
  theme: ThemeChoice;
  retentionDays: RetentionDays;
  defaultExport: ScanFormat;
  librarySort: LibrarySort;
  libraryView: LibraryView;
  ocrScript: Script;
  /** Whether a scan's PDF gets invisible words. */
  scanText: (typeof SCAN_TEXT_CHOICES)[number];
}

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  retentionDays: 30,
  defaultExport: 'pdf',
  librarySort: 'newest',
  libraryView: 'list',
  ocrScript: DEFAULT_SCRIPT,
  scanText: 'none',
};
