import type { DocumentKind } from '@/domain/listing';

import type { Sql } from './database';

export interface KindTotal {
  kind: DocumentKind | 'recycler';
  fileCount: number;
  sizeBytes: number;
}

export const selectKindTotals = (sql: Sql) =>
  sql.all<KindTotal>(
    `SELECT iif(deletedAt IS NULL, kind, 'recycler') AS kind, count(*) AS fileCount,
       total(sizeBytes) AS sizeBytes
     FROM documents GROUP BY 1`,
  );
