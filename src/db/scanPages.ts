import type { Timestamp } from '@/domain/document';
import { type Corners, isValidCrop, WHOLE_PHOTO } from '@/domain/geometry';
import {
  type Crop,
  type CropSource,
  DEFAULT_FILTER,
  ROTATIONS,
  SCAN_FILTERS,
  type ScanFilter,
  type ScanPage,
  UNSURE_CROP,
} from '@/domain/scan';

import type { Sql } from './database';
import { type FreshFile, undoFreshFile } from './freshFiles';

export type Photo = Pick<ScanPage, 'sourcePath' | 'sourceSize'>;

interface PageRow extends Omit<ScanPage, 'order' | 'sourceSize' | 'corners'> {
  sourceWidthPx: number;
  sourceHeightPx: number;
  corners: string;
}

function readCrop(json: string, cropSource: CropSource): Crop {
  try {
    const corners: Corners = JSON.parse(json);
    return corners.length === 4 && isValidCrop(corners) ? { corners, cropSource } : UNSURE_CROP;
  } catch {
    return UNSURE_CROP;
  }
}

/** A damaged value gives way to its default, so that the page's photo is not lost with it. */
const toPage = (row: PageRow): Omit<ScanPage, 'order'> => ({
  id: row.id,
  sessionId: row.sessionId,
  sourcePath: row.sourcePath,
  sourceSize: { widthPx: row.sourceWidthPx, heightPx: row.sourceHeightPx },
  ...readCrop(row.corners, row.cropSource),
  rotation: ROTATIONS.includes(row.rotation) ? row.rotation : 0,
  filter: SCAN_FILTERS.includes(row.filter) ? row.filter : DEFAULT_FILTER,
});

export async function selectPages(sql: Sql, sessionId: string): Promise<ScanPage[]> {
  const rows = await sql.all<PageRow>(
    'SELECT * FROM scanPages WHERE sessionId = ? AND deletedAt IS NULL ORDER BY position',
    [sessionId],
  );
  return rows.map((row, order) => ({ ...toPage(row), order }));
}

/** Finds a deleted page too. */
export async function selectSessionIdOfPage(sql: Sql, id: string): Promise<string | null> {
  const row = await sql.first<PageRow>('SELECT sessionId FROM scanPages WHERE id = ?', [id]);
  return row?.sessionId ?? null;
}

const PHOTO_COLUMNS = 'sourcePath, sourceWidthPx, sourceHeightPx, corners, cropSource, rotation';
const NEW_PHOTO = `?, ?, ?, '${JSON.stringify(WHOLE_PHOTO)}', 'pending', 0`;
const valuesOf = ({ sourcePath, sourceSize }: Photo) => [
  sourcePath,
  sourceSize.widthPx,
  sourceSize.heightPx,
];

/** Null when there is no such scan. */
export async function appendPage(tx: Sql, sessionId: string, id: string, photo: Photo) {
  const row = await tx.first<PageRow>(
    `INSERT INTO scanPages (${PHOTO_COLUMNS}, id, filter, sessionId, position)
     SELECT ${NEW_PHOTO}, ?, ifnull(applyAllFilter, ?), session.id,
       (SELECT ifnull(max(position) + 1, 0) FROM scanPages WHERE sessionId = session.id)
     FROM scanSessions session WHERE session.id = ? RETURNING *`,
    [...valuesOf(photo), id, DEFAULT_FILTER, sessionId],
  );
  return row && toPage(row);
}

export const replacePhoto = (tx: Sql, id: string, photo: Photo) =>
  tx.run(`UPDATE scanPages SET (${PHOTO_COLUMNS}) = (${NEW_PHOTO}) WHERE id = ?`, [
    ...valuesOf(photo),
    id,
  ]);

/** With its crop and turn. Like any replaced file, that photo is kept until a later start. */
export async function restoreReplacedPhoto(tx: Sql, id: string): Promise<void> {
  const retaken = await tx.first<FreshFile>(
    `SELECT fresh.* FROM freshFiles fresh JOIN scanPages page ON page.sourcePath = fresh.path
     WHERE page.id = ? AND fresh.replacedPath IS NOT NULL`,
    [id],
  );
  if (retaken) await undoFreshFile(tx, retaken);
}

export const saveUserCrop = (tx: Sql, id: string, corners: Corners) =>
  tx.run("UPDATE scanPages SET corners = ?, cropSource = 'user' WHERE id = ?", [
    JSON.stringify(corners),
    id,
  ]);

/** Does nothing to a page that was cropped or retaken while its corners were being looked for. */
export const saveDetectedCrop = (sql: Sql, page: ScanPage, { corners, cropSource }: Crop) =>
  sql.run(
    `UPDATE scanPages SET corners = ?, cropSource = ?
     WHERE id = ? AND sourcePath = ? AND cropSource = 'pending'`,
    [JSON.stringify(corners), cropSource, page.id, page.sourcePath],
  );

export const turnPage = (tx: Sql, id: string) =>
  tx.run('UPDATE scanPages SET rotation = (rotation / 90 + 1) % 4 * 90 WHERE id = ?', [id]);

export const updatePageFilter = (tx: Sql, id: string, filter: ScanFilter) =>
  tx.run('UPDATE scanPages SET filter = ? WHERE id = ?', [filter, id]);

/** Deleted pages keep their place among the others, so that Undo puts them back there. */
export async function updatePagePosition(tx: Sql, sessionId: string, id: string, toIndex: number) {
  const others = await tx.all<{ id: string; deletedAt: Timestamp | null }>(
    'SELECT id, deletedAt FROM scanPages WHERE sessionId = ? AND id <> ? ORDER BY position',
    [sessionId, id],
  );
  const displaced = others.filter(({ deletedAt }) => deletedAt === null)[Math.max(0, toIndex)];
  const ids = others.map((other) => other.id);
  ids.splice(displaced ? others.indexOf(displaced) : ids.length, 0, id);
  await tx.run(
    'UPDATE scanPages SET position = place.key FROM json_each(?) place WHERE scanPages.id = place.value',
    [JSON.stringify(ids)],
  );
}

export const updatePageDeletion = (tx: Sql, id: string, deletedAt: Timestamp | null) =>
  tx.run('UPDATE scanPages SET deletedAt = ? WHERE id = ?', [deletedAt, id]);

export const purgeDeletedPages = (tx: Sql, sessionId: string) =>
  tx.run('DELETE FROM scanPages WHERE sessionId = ? AND deletedAt IS NOT NULL', [sessionId]);
