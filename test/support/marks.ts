import type { Ink, NewMark } from '@/domain/marks';
import type { StoredPath } from '@/domain/ports/files';
import type { Services } from '@/services/openServices';

import type { Running } from './library';

const BOX = { leftPt: 50, topPt: 60, widthPt: 200, heightPt: 100 };

export const note = (text: string, pageIndex = 0) =>
  ({ kind: 'text', pageIndex, text, box: BOX, fontSizePt: 12, color: '#000000' }) satisfies NewMark;

export const onPage = (pageIndex: number) => ({ pageIndex, within: BOX });

/** The engine stand-in writes the colour into the signature's file. */
export const scrawl = (color = '#000000'): Ink => ({
  color,
  widthPt: 3,
  strokes: [
    Array.from({ length: 24 }, (_, step) => [20 + step * 8, 50 + (step % 3) * 20] as const),
  ],
});

export const placePicture = ({ phone, services }: Running, id: string, content: string) =>
  services.marks.addImage(
    id,
    phone.files.incoming('Photo', `%JPEG ${content}`, 'cache/ImagePicker'),
    onPage(0),
  );

/** Each mark's text, or else its kind, bottom first. */
export const marksOn = async ({ marks }: Services, id: string) =>
  (await marks.read(id)).marks.map((mark) => (mark.kind === 'text' ? mark.text : mark.kind));

/** Every document's marks and state of history, and the saved signatures. */
export async function readMarkedState({ phone, services }: Running): Promise<string[]> {
  const contentOf = (path: StoredPath) => phone.files.stored.has(path) && phone.files.text(path);
  const signatures = await services.signatures.list();
  const lines = signatures.map(({ imagePath }) => `signature ${contentOf(imagePath)}`);
  for (const { id, name } of await phone.sql<{ id: string; name: string }>(
    'SELECT id, name FROM documents',
  )) {
    const { marks, ...state } = await services.marks.read(id);
    const described = marks.map((mark) => ({
      ...mark,
      id: null,
      picturePath: 'picturePath' in mark && contentOf(mark.picturePath),
    }));
    const edits = await phone.sql('SELECT seq, edit FROM officeEdits WHERE documentId = ?', [id]);
    const isTouched = marks.length > 0 || Object.values(state).includes(true);
    if (isTouched) lines.push(`${name} ${JSON.stringify([described, edits, state])}`);
  }
  return lines;
}
