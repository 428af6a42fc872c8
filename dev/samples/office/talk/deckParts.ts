import type { NewPart } from '@/engine/office/package/newPackage';

import { LAYOUTS, MASTER, NOTES_MASTER, PLAIN_TEXT, ROLES, THEME } from './design';
import { content, NAMESPACES, paragraph, run, shape } from './markup';

export interface Slide {
  layout?: keyof typeof LAYOUTS;
  objects: string[];
  /** Of its root element. */
  attributes?: string;
  notes?: string;
  /** The name of a section that starts here. */
  section?: string;
  /** Such as a chart or a picture. Their ids start at rId2. */
  related?: [kind: string, part: NewPart][];
}

type Related = [kind: string, target: string];

const pathOf = (name: string) => `ppt/${name}.xml`;

export const partOf = (
  name: string,
  type: string,
  xml: string,
  related: Related[] = [],
): NewPart => ({
  name: pathOf(name),
  contentType: `application/vnd.openxmlformats-officedocument.${type}+xml`,
  content: xml,
  related,
});

const numbered = (kind: string, number: number, xml: string, related: Related[]) =>
  partOf(`${kind}s/${kind}${number}`, `presentationml.${kind}`, xml, related);

const to = (kind: string, number = 1): Related => [
  kind,
  pathOf(`${kind === 'theme' ? kind : `${kind}s`}/${kind}${number}`),
];

const FIRST_SLIDE_ID = 256;

function sectionsOf(slides: Slide[]): string {
  if (!slides[0]?.section) return '';
  const sections: { name: string; ids: string }[] = [];
  slides.forEach(({ section }, index) => {
    if (section) sections.push({ name: section, ids: '' });
    sections[sections.length - 1].ids += `<p14:sldId id="${FIRST_SLIDE_ID + index}"/>`;
  });
  const list = sections.map(
    ({ name, ids }, index) =>
      `<p14:section name="${name}" id="{7A1C52E0-64B3-4D18-8F27-${String(index).padStart(12, '0')}}"><p14:sldIdLst>${ids}</p14:sldIdLst></p14:section>`,
  );
  return (
    '<p:extLst><p:ext uri="{521415D9-36F7-43E2-AB2F-B90AF26B5E84}">' +
    `<p14:sectionLst xmlns:p14="http://schemas.microsoft.com/office/powerpoint/2010/main">${list.join('')}</p14:sectionLst></p:ext></p:extLst>`
  );
}

function presentationOf(slides: Slide[]): NewPart {
  const ids = slides.map(
    (_, index) => `<p:sldId id="${FIRST_SLIDE_ID + index}" r:id="rId${index + 4}"/>`,
  );
  const xml =
    `<p:presentation ${NAMESPACES}><p:sldMasterIdLst><p:sldMasterId id="2147483648" r:id="rId1"/></p:sldMasterIdLst>` +
    `<p:notesMasterIdLst><p:notesMasterId r:id="rId2"/></p:notesMasterIdLst><p:sldIdLst>${ids.join('')}</p:sldIdLst>` +
    `<p:sldSz cx="12192000" cy="6858000"/><p:notesSz cx="6858000" cy="9144000"/><p:defaultTextStyle>${PLAIN_TEXT}</p:defaultTextStyle>` +
    `${sectionsOf(slides)}</p:presentation>`;
  const related = [
    to('slideMaster'),
    to('notesMaster'),
    to('theme'),
    ...slides.map((_, index) => to('slide', index + 1)),
  ];
  return partOf('presentation', 'presentationml.presentation.main', xml, related);
}

function partsOfSlide(
  { layout = 'titleOnly', objects, attributes = '', notes, related = [] }: Slide,
  index: number,
): NewPart[] {
  const number = index + 1;
  const slide = numbered(
    'slide',
    number,
    `<p:sld ${NAMESPACES} ${attributes}>${content(objects)}</p:sld>`,
    [
      to('slideLayout', Object.keys(LAYOUTS).indexOf(layout) + 1),
      ...related.map(([kind, { name }]): Related => [kind, name]),
      ...(notes ? [to('notesSlide', number)] : []),
    ],
  );
  const all = [slide, ...related.map(([, part]) => part)];
  if (!notes) return all;
  const page = content([shape({ name: 'Notes', role: ROLES.notes, text: paragraph(run(notes)) })]);
  return [
    ...all,
    numbered('notesSlide', number, `<p:notes ${NAMESPACES}>${page}</p:notes>`, [
      to('notesMaster'),
      to('slide', number),
    ]),
  ];
}

/** Any slides, in the design of the sample talk. */
export function deckParts(slides: Slide[]): NewPart[] {
  const layouts = Object.values(LAYOUTS);
  return [
    presentationOf(slides),
    numbered('slideMaster', 1, MASTER, [
      ...layouts.map((_, index) => to('slideLayout', index + 1)),
      to('theme'),
    ]),
    ...layouts.map((xml, index) => numbered('slideLayout', index + 1, xml, [to('slideMaster')])),
    numbered('notesMaster', 1, NOTES_MASTER, [to('theme', 2)]),
    partOf('theme/theme1', 'theme', THEME),
    partOf('theme/theme2', 'theme', THEME),
    ...slides.flatMap(partsOfSlide),
  ];
}
