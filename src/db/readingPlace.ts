import type { Sql } from './database';

export async function selectReadingPlace(sql: Sql, id: string): Promise<number> {
  const query = 'SELECT readingPlace FROM documents WHERE id = ?';
  return (await sql.first<{ readingPlace: number }>(query, [id]))?.readingPlace ?? 0;
}

export const updateReadingPlace = (sql: Sql, id: string, place: number) =>
  sql.run('UPDATE documents SET readingPlace = ? WHERE id = ?', [place, id]);
