import type { Sql } from '@/db/database';

/**
 * What the history needs from an editor. The editor stores a draft's content in rows of its own, so
 * that old steps can be dropped. An `Edit` and a `Content` are anything that JSON can hold.
 */
export interface Editor<Edit, Content> {
  apply(tx: Sql, documentId: string, edit: Edit): Promise<void>;
  revert(tx: Sql, documentId: string, edit: Edit): Promise<void>;
  /** All that differs from the library's file. */
  read(tx: Sql, documentId: string): Promise<Content>;
  /** Null stands for the library's file as it is. */
  restore(tx: Sql, documentId: string, content: Content | null): Promise<void>;
  /** Ends every change: the place to let go of files that nothing needs any more. */
  tidy?(tx: Sql, documentId: string): Promise<void>;
}
