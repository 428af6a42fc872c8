import type { LibrarySort, LibraryView } from './listing';
import type { ScanFormat } from './scan';

export const THEME_CHOICES = ['light', 'dark', 'system'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

export const RETENTION_CHOICES = [7, 30, 90] as const;
export type RetentionDays = (typeof RETENTION_CHOICES)[number];

export interface Settings {
  theme: ThemeChoice;
  retentionDays: RetentionDays;
  defaultExport: ScanFormat;
  librarySort: LibrarySort;
  libraryView: LibraryView;
}

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  retentionDays: 30,
  defaultExport: 'pdf',
  librarySort: 'newest',
  libraryView: 'list',
};
