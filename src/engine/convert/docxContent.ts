// Gathers all of a new DOCX that grows with its length. Each component becomes XML as it comes.
import {
  AbstractNumbering,
  ConcreteNumbering,
  type Document,
  FooterWrapper,
  HeaderWrapper,
  type ILevelsOptions,
  type ISectionPropertiesOptions,
  type Media,
  type Paragraph,
  SectionProperties,
  type Table,
  type XmlComponent,
} from 'docx';

import { memoize } from '@/utils/memoize';

import { listingOf } from '../office/package/contentTypes';
import type { PartContent } from '../office/package/parts';
import { entryOf } from '../office/package/relationships';
import { writeXml } from '../office/xml/syntax';
import { xmlOf } from './docxXml';

export const MAIN_PART = 'word/document.xml';
const CONTENT_TYPES = 'application/vnd.openxmlformats-officedocument.wordprocessingml.';
// Well above the ids that `docx` gives to the parts and the list of an empty file.
const FIRST_ID = 100;

export interface Picture {
  type: 'jpg' | 'png';
  bytes: Uint8Array;
}

/** Gives the ids by which one part points at things. */
export interface Relations {
  toAddress(address: string): string;
  toPicture(picture: Picture): string;
}

type WriteBand = (relations: Relations) => (Paragraph | Table)[];

/** `docx` writes a component only as part of some `file`. What it notes there is not read. */
export function createContent(file: Document) {
  const gathered = {
    blocks: [] as string[],
    lastSection: '',
    listDefinitions: [] as string[],
    listInstances: [] as string[],
    /** By the part that they start from. */
    relationships: {} as Record<string, string[]>,
    contentTypes: [] as string[],
    parts: {} as Record<string, PartContent>,
  };
  const counts = { header: 0, footer: 0, picture: 0 };
  let nextId = FIRST_ID;

  const write = (component: XmlComponent) =>
    xmlOf(component.prepForXml({ file, viewWrapper: file.Document, stack: [] }));

  function relate(source: string, kind: string, target: string, isExternal = false): number {
    const entry = entryOf(source, { id: `rId${nextId}`, kind, target, isExternal });
    (gathered.relationships[source] ??= []).push(writeXml(entry));
    return nextId++;
  }

  const partOf = memoize(({ type, bytes }: Picture) => {
    const name = `word/media/image${++counts.picture}.${type}`;
    gathered.parts[name] = bytes;
    return name;
  });

  const relationsOf = (source: string): Relations => ({
    toAddress: (address) => `rId${relate(source, 'hyperlink', address, true)}`,
    toPicture: memoize((picture: Picture) => `rId${relate(source, 'image', partOf(picture))}`),
  });

  function addBand<Band extends HeaderWrapper | FooterWrapper>(
    kind: 'header' | 'footer',
    Wrapper: new (media: Media, id: number) => Band,
    writeBand: WriteBand,
  ): Band {
    const name = `word/${kind}${++counts[kind]}.xml`;
    const band = new Wrapper(file.Media, relate(MAIN_PART, kind, name));
    for (const block of writeBand(relationsOf(name))) band.add(block);
    gathered.parts[name] = write(band.View);
    gathered.contentTypes.push(writeXml(listingOf(name, `${CONTENT_TYPES}${kind}+xml`)));
    return band;
  }

  const content = {
    bodyRelations: relationsOf(MAIN_PART),
    /** For a drawing or a bookmark. */
    newId: () => nextId++,
    addHeader: (writeBand: WriteBand) => addBand('header', HeaderWrapper, writeBand),
    addFooter: (writeBand: WriteBand) => addBand('footer', FooterWrapper, writeBand),
    addBlock: (block: Paragraph | Table) => void gathered.blocks.push(write(block)),

    /** The section before must end in a paragraph with properties, as its own go among those. */
    startSection(options?: ISectionPropertiesOptions) {
      const { blocks, lastSection } = gathered;
      if (lastSection) blocks.push(blocks.pop()!.replace('</w:pPr>', (end) => lastSection + end));
      gathered.lastSection = write(new SectionProperties(options));
    },

    /** Gives the list's id. */
    addList(levels: ILevelsOptions[]): number {
      const id = FIRST_ID + gathered.listDefinitions.length;
      const instance = new ConcreteNumbering({
        numId: id,
        abstractNumId: id,
        reference: String(id),
        instance: 0,
        overrideLevels: levels.map(({ level, start = 1 }) => ({ num: level, start })),
      });
      gathered.listDefinitions.push(write(new AbstractNumbering(id, levels)));
      gathered.listInstances.push(write(instance));
      return id;
    },
  };
  return { content, gathered };
}

export type DocxContent = ReturnType<typeof createContent>['content'];
