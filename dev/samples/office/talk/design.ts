import { BLANK_PRESENTATION } from '@/engine/office/slides/edit/blank';

import { at, content, NAMESPACES, shape, SLIDE_NUMBER, solid } from './markup';

const COLORS = {
  dk1: '1B2B34',
  lt1: 'FFFFFF',
  dk2: '0F3D4C',
  lt2: 'EEF4F3',
  accent1: '14707E',
  accent2: 'E8A33D',
  accent3: 'C8553D',
  accent4: '5B8C5A',
  accent5: '6B7F99',
  accent6: '8E6C88',
  hlink: '14707E',
  folHlink: '8E6C88',
};
const SLOTS = Object.entries(COLORS).map(
  ([slot, hex]) => `<a:${slot}><a:srgbClr val="${hex}"/></a:${slot}>`,
);
const ACCENTS = Object.keys(COLORS)
  .slice(4)
  .map((slot) => `${slot}="${slot}"`)
  .join(' ');
const ON_LIGHT = `<p:clrMap bg1="lt1" tx1="dk1" bg2="lt2" tx2="dk2" ${ACCENTS}/>`;
const ON_DARK = `<a:overrideClrMapping bg1="dk1" tx1="lt1" bg2="dk2" tx2="lt2" ${ACCENTS}/>`;

/** A blank presentation's, in other colours. */
export const THEME = String(
  BLANK_PRESENTATION.find(({ name }) => name.includes('theme'))!.content,
).replace(/(<a:clrScheme[^>]*>)[^]*(<\/a:clrScheme>)/, `$1${SLOTS.join('')}$2`);

export const ROLES = {
  title: 'type="title"',
  body: 'idx="1"',
  coverTitle: 'type="ctrTitle"',
  subtitle: 'type="subTitle" idx="1"',
  number: 'type="sldNum" idx="12"',
  notes: 'type="body" idx="1"',
};

const level = (number: number, layout: string, inside: string, type: string, color = 'tx1') =>
  `<a:lvl${number}pPr ${layout}>${inside}<a:defRPr ${type}>${solid(color)}<a:latin typeface="+mn-lt"/></a:defRPr></a:lvl${number}pPr>`;

export const PLAIN_TEXT = level(1, '', '', 'sz="1800"');

const bullet = (gap: number, sign: string) =>
  `<a:spcBef><a:spcPts val="${gap * 100}"/></a:spcBef><a:buClr><a:schemeClr val="accent1"/></a:buClr>` +
  `<a:buFont typeface="Arial"/><a:buChar char="${sign}"/>`;

const anchored = (anchor: string) =>
  `<a:bodyPr lIns="0" rIns="0" anchor="${anchor}"><a:normAutofit/></a:bodyPr>`;

const TITLE = shape({ name: 'Title', role: ROLES.title });
export const NUMBER = shape({ name: 'Slide number', role: ROLES.number, text: SLIDE_NUMBER });

const COVER = content(
  [
    shape({ name: 'Sun', look: at([690, 250, 170, 170], 'ellipse') + solid('accent2') }),
    shape({ name: 'Waves', look: at([0, 380, 960, 150], 'doubleWave') + solid('accent1') }),
    shape({ name: 'Sea', look: at([0, 470, 960, 70]) + solid('accent1') }),
    shape({
      name: 'Title',
      role: ROLES.coverTitle,
      look: at([64, 90, 620, 140]),
      settings: anchored('b'),
      levels: level(1, '', '', 'sz="5400"'),
    }),
    shape({
      name: 'Subtitle',
      role: ROLES.subtitle,
      look: at([64, 236, 620, 90]),
      levels: level(1, 'marL="0" indent="0"', '<a:buNone/>', 'sz="2400"', 'tx2'),
    }),
  ],
  solid('bg2'),
  'Title Slide',
);

const layout = (type: string, inside: string) =>
  `<p:sldLayout ${NAMESPACES} type="${type}" showMasterSp="${Number(type !== 'title')}">${inside}</p:sldLayout>`;

export const LAYOUTS = {
  cover: layout('title', `${COVER}<p:clrMapOvr>${ON_DARK}</p:clrMapOvr>`),
  text: layout(
    'obj',
    content([TITLE, shape({ name: 'Content', role: ROLES.body }), NUMBER], '', 'Title and Content'),
  ),
  titleOnly: layout('titleOnly', content([TITLE, NUMBER], '', 'Title Only')),
};

const MASTER_CONTENT = content(
  [
    shape({ name: 'Tab', look: at([0, 48, 24, 48]) + solid('accent2') }),
    shape({
      name: 'Title',
      role: ROLES.title,
      look: at([64, 32, 832, 80]),
      settings: anchored('ctr'),
    }),
    shape({
      name: 'Text',
      role: ROLES.notes,
      look: at([64, 136, 832, 350]),
      settings: anchored('t'),
    }),
    shape({
      name: 'Slide number',
      role: ROLES.number,
      look: at([816, 496, 80, 28]),
      settings: anchored('ctr'),
      levels: level(1, 'algn="r"', '', 'sz="1200"', 'accent1'),
      text: SLIDE_NUMBER,
    }),
  ],
  solid('bg1'),
);
const LAYOUT_IDS = Object.keys(LAYOUTS).map(
  (_, index) => `<p:sldLayoutId id="${2147483649 + index}" r:id="rId${index + 1}"/>`,
);

export const MASTER =
  `<p:sldMaster ${NAMESPACES}>${MASTER_CONTENT}${ON_LIGHT}<p:sldLayoutIdLst>${LAYOUT_IDS.join('')}</p:sldLayoutIdLst>` +
  `<p:txStyles><p:titleStyle>${level(1, 'algn="l"', '<a:buNone/>', 'sz="3600" b="1"', 'tx2')}</p:titleStyle><p:bodyStyle>` +
  level(1, 'marL="304800" indent="-304800"', bullet(18, '•'), 'sz="2600"') +
  level(2, 'marL="609600" indent="-304800"', bullet(6, '–'), 'sz="2000"') +
  `</p:bodyStyle><p:otherStyle>${PLAIN_TEXT}</p:otherStyle></p:txStyles></p:sldMaster>`;

const NOTES_CONTENT = content([
  shape({ name: 'Notes', role: ROLES.notes, look: at([54, 340, 432, 320]) }),
]);
export const NOTES_MASTER = `<p:notesMaster ${NAMESPACES}>${NOTES_CONTENT}${ON_LIGHT}</p:notesMaster>`;
