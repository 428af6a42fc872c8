import type { OfficeEdits, OfficeFiles, OfficeType } from '@/domain/office';
import type { Task } from '@/domain/task';

import type { Options, Result } from '../command';

export interface Editing<Type extends OfficeType> {
  file: OfficeFiles[Type];
  edit(edit: OfficeEdits[Type]): Promise<void>;
  task: Task;
}

/** Turns options into the edits that a type's editor would make. */
export interface EditWay<Type extends OfficeType> {
  /** Those shown as `N` are checked to be whole numbers from 1. */
  options: Record<string, string>;
  /** Rejects with `cannotEdit` when the file lacks what the options name. */
  run(editing: Editing<Type>, options: Options): Promise<Result | void>;
}
