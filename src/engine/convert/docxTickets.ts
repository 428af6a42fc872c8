// `docx` packs a document in one call that cannot be cut: it hashes every picture, writes all the
// XML and deflates both, which takes a phone a second for each few pages. So it is given tickets in
// place of the bulk, and they are exchanged afterwards.
import { FileChild, type IContext, type IXmlableObject, type XmlComponent } from 'docx';

import { escapeXml } from '../office/xml/escape';

const TICKET_TAG = 'ticket';
const TICKET = /<ticket>(\d+)<\/ticket>/g;

function xmlOf(node: IXmlableObject | string | undefined): string {
  if (typeof node !== 'object') return escapeXml(node ?? '');
  const [name] = Object.keys(node);
  let [attributes, inner] = ['', ''];
  for (const child of Array.isArray(node[name]) ? node[name] : [node[name]]) {
    const own = child._attr;
    for (const key in own) {
      const value = own[key];
      attributes += ` ${key}="${typeof value === 'string' ? escapeXml(value) : value}"`;
    }
    if (!own && child !== node[name]) inner += xmlOf(child);
  }
  return inner ? `<${name}${attributes}>${inner}</${name}>` : `<${name}${attributes}/>`;
}

export function createTickets() {
  const pictures: Uint8Array[] = [];
  const stretches: string[] = [];
  return {
    forPicture: (bytes: Uint8Array): Uint8Array =>
      new Uint8Array(Uint32Array.of(pictures.push(bytes) - 1).buffer),
    redeemPicture: (ticket: Uint8Array) => pictures[new Uint32Array(ticket.slice().buffer)[0]],

    /** For a part of the body that needs nothing of its file: no picture, link, list or bookmark. */
    forXml(component: XmlComponent): FileChild {
      const xml = xmlOf(component.prepForXml({ stack: [] as IContext['stack'] } as IContext));
      const ticket = new FileChild(TICKET_TAG);
      ticket.addChildElement(String(stretches.push(xml) - 1));
      return ticket;
    },
    redeemXml: (xml: string) => xml.replace(TICKET, (_, index) => stretches[Number(index)]),
  };
}

export type Tickets = ReturnType<typeof createTickets>;
