import {
  PDFName,
  type PDFObject,
  type PDFPageLeaf,
  PDFRawStream,
  type PDFRef,
} from '@cantoo/pdf-lib';

import { AppError } from '@/domain/errors';
import type { Task } from '@/domain/task';

import { joinBytes } from '../../image/bytes';
import { decodeStream } from '../../pdf/file/streamFilters';
import { LINE_FEED } from '../../pdf/file/tokens';
import { asDict, itemsAt, valuesAt } from '../../pdf/objects';
import { addStream } from './addStream';
import { readNesting } from './nesting';

/** Empty if it cannot be read, and so taken to close what it opens, as nearly all content does. */
async function readContent(page: PDFPageLeaf, task: Task): Promise<Uint8Array> {
  const decoded: Uint8Array[] = [];
  try {
    for (const part of valuesAt(page, 'Contents')) {
      if (!(part instanceof PDFRawStream)) continue;
      decoded.push(await decodeStream(part, task), Uint8Array.of(LINE_FEED));
    }
    return joinBytes(decoded);
  } catch (error) {
    if (error instanceof AppError) throw error;
    return new Uint8Array();
  }
}

/** Pages share and inherit their resources, so this one gets a copy to add to. */
function nameForm(page: PDFPageLeaf, form: PDFRef): PDFName {
  const { context } = page;
  const copyOf = (object: PDFObject | undefined) =>
    asDict(context.lookup(object))?.clone() ?? context.obj({});
  const resources = copyOf(page.getInheritableAttribute(PDFName.Resources));
  const xObjects = copyOf(resources.get(PDFName.XObject));
  let number = 1;
  while (xObjects.has(PDFName.of(`Marks${number}`))) number++;
  const name = PDFName.of(`Marks${number}`);
  xObjects.set(name, form);
  resources.set(PDFName.XObject, xObjects);
  page.set(PDFName.Resources, resources);
  return name;
}

/** Draws a form over a page, untouched by any matrix, clip or colour that the page leaves set. */
export async function overlay(page: PDFPageLeaf, form: PDFRef, task: Task): Promise<void> {
  const { context } = page;
  const streamOf = (operators: string) => context.register(context.stream(operators));
  let parts = itemsAt(page, 'Contents').filter(
    (part) => context.lookup(part) instanceof PDFRawStream,
  );

  const content = await readContent(page, task);
  const { openCount, strays } = await readNesting(content, task);
  if (strays.length > 0) {
    // Readers skip these, but behind the `q` below they would take effect.
    for (const offset of strays) content[offset] = LINE_FEED;
    parts = [await addStream(context, content, {}, task)];
  }

  const closing = `\n${'Q\n'.repeat(openCount + 1)}${nameForm(page, form).asString()} Do\n`;
  page.set(PDFName.Contents, context.obj([streamOf('q\n'), ...parts, streamOf(closing)]));
}
