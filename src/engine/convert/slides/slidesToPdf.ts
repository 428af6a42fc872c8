import type { Converted, ConvertRequest } from '@/domain/convert';
import type { Drawn, DrawnPage } from '@/domain/drawing';
import { AppError } from '@/domain/errors';
import type { EnginePorts } from '@/domain/ports';
import type { StoredPath } from '@/domain/ports/files';
import type { Task } from '@/domain/task';

import { writeDrawnPdf } from '../../drawing/pdf/writeDrawnPdf';
import { orElse } from '../../office/drawingMl/orElse';
import { damageNotes } from '../../office/package/damageNotes';
import { openPackage } from '../../office/package/openPackage';
import { type Deck, readDeck, saysHidden } from '../../office/slides/deck';
import { drawSlide } from '../../office/slides/drawSlide';
import { anchorOfSlide } from '../../office/slides/links';
import { damagedError } from '../../office/xml/syntax';
import { createTypesetter, type Typesetter } from '../../typeset/typesetter';

async function addSlides(
  deck: Deck,
  typesetter: Typesetter,
  addPage: (page: DrawnPage) => Promise<void>,
  task: Task,
) {
  let [shownCount, damagedCount] = [0, 0];
  for (const [index, { partName }] of deck.slides.entries()) {
    task.report(index, deck.slides.length);
    const xml = await orElse('', () => deck.parts.readText(partName, task));
    if (saysHidden(xml)) {
      typesetter.notes.leftOut('hidden slides');
      continue;
    }
    // Parsed in a version of its own, the slide is forgotten once its page is written.
    const parts = deck.parts.with({ [partName]: xml });
    const { page, title, isDamaged } = await drawSlide({ ...deck, parts }, index, typesetter, task);
    const heading = { title: title || `Slide ${index + 1}`, level: 0 };
    const anchor: Drawn = {
      kind: 'anchor',
      name: anchorOfSlide(partName),
      xPt: 0,
      yPt: 0,
      heading,
    };
    await addPage({ ...page, items: [anchor, ...page.items] });
    shownCount++;
    if (isDamaged) damagedCount++;
  }
  if (shownCount === 0) {
    const reason = deck.slides.length > 0 ? 'All of its slides are hidden.' : 'It has no slides.';
    throw new AppError('invalidPages', reason);
  }
  if (damagedCount === shownCount) throw damagedError();
  task.report(deck.slides.length, deck.slides.length);
}

export async function slidesToPdf(
  ports: EnginePorts,
  source: ConvertRequest,
  target: StoredPath,
  task: Task,
): Promise<Converted> {
  const deck = await readDeck(await openPackage(ports.files, source.path, 'pptx', task), task);
  const typesetter = createTypesetter(ports.fonts);
  const { notes } = typesetter;
  const pageCount = await writeDrawnPdf(
    ports,
    { notes, produce: (addPage) => addSlides(deck, typesetter, addPage, task) },
    target,
    task,
  );
  return { notes: [...(await damageNotes(deck, task)), ...notes.list()], pageCount };
}
