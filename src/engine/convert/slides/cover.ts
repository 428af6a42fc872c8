import type { DrawnPage } from '@/domain/drawing';
import type { EnginePorts } from '@/domain/ports';
import type { StoredPath } from '@/domain/ports/files';
import type { Task } from '@/domain/task';

import { openPackage } from '../../office/package/openPackage';
import { readDeck } from '../../office/slides/deck';
import { drawSlide } from '../../office/slides/drawSlide';
import { createTypesetter } from '../../typeset/typesetter';

export async function drawCover(
  ports: EnginePorts,
  path: StoredPath,
  task: Task,
): Promise<DrawnPage> {
  const deck = await readDeck(await openPackage(ports.files, path, 'pptx', task), task);
  if (deck.slides.length === 0) return { ...deck.size, items: [] };
  return (await drawSlide(deck, 0, createTypesetter(ports.fonts), task)).page;
}
