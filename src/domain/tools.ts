import type { StoredPath } from './ports/files';
import type { Task } from './task';

export const COMPRESS_LEVELS = {
  low: { jpegQuality: 85, dpi: 300 },
  medium: { jpegQuality: 70, dpi: 200 },
  high: { jpegQuality: 50, dpi: 150 },
} as const;
export type CompressLevel = keyof typeof COMPRESS_LEVELS;
export const DEFAULT_COMPRESS_LEVEL: CompressLevel = 'medium';

/** `fit` gives each page the shape of its picture. */
export const PAPER_CHOICES = ['a4', 'letter', 'fit'] as const;
export type PaperChoice = (typeof PAPER_CHOICES)[number];
export const DEFAULT_PAPER: PaperChoice = 'a4';

/** What a tool's screen holds. */
export interface ToolFormValues {
  route: string;
  /** In order. */
  documentIds: string[];
  /** Null until the user types one. */
  name: string | null;
}

/** The name is for errors and notes. */
export interface ToolInput {
  path: StoredPath;
  name: string;
}

export interface SplitPart {
  pageIndexes: number[];
  target: StoredPath;
}

export interface ToolOutcome {
  /** What was left out or replaced, in the user's words. */
  notes: string[];
}

/** Each reports its progress in pages. */
export interface ToolsEngine {
  merge(inputs: ToolInput[], target: StoredPath, task: Task): Promise<ToolOutcome>;
  split(input: ToolInput, parts: SplitPart[], task: Task): Promise<ToolOutcome>;
  /** When nothing is gained, whatever is at `target` is to be ignored. */
  compress(
    input: ToolInput,
    level: CompressLevel,
    target: StoredPath,
    task: Task,
  ): Promise<ToolOutcome & { isSmaller: boolean }>;
  imagesToPdf(
    inputs: ToolInput[],
    paper: PaperChoice,
    target: StoredPath,
    task: Task,
  ): Promise<ToolOutcome>;
}
