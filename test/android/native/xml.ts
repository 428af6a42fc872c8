import { existsSync, readFileSync } from 'node:fs';

import { XMLParser } from 'fast-xml-parser';

export interface XmlElement {
  tag: string;
  attributes: Record<string, string | undefined>;
  children: XmlElement[];
}

type Parsed = Record<string, unknown>;

// A library may call the `android:` namespace anything, so prefixes are dropped.
const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});

function toElement({ ':@': attributes = {}, ...content }: Parsed): XmlElement {
  const [[tag, children]] = Object.entries(content);
  return {
    tag,
    attributes: attributes as XmlElement['attributes'],
    children: Array.isArray(children) ? children.map(toElement) : [],
  };
}

export const parseXml = (text: string) => toElement({ document: parser.parse(text) });

/** A missing file reads as an empty document. */
export const readXml = (file: string) =>
  parseXml(existsSync(file) ? readFileSync(file, 'utf8') : '');

export const findAll = (parent: XmlElement, ...tags: string[]): XmlElement[] =>
  parent.children.flatMap((child) => [
    ...(tags.includes(child.tag) ? [child] : []),
    ...findAll(child, ...tags),
  ]);
