import type { NewPart } from '../../package/newPackage';

const SCHEMAS = 'http://schemas.openxmlformats.org/';
const DRAWING = `xmlns:a="${SCHEMAS}drawingml/2006/main"`;
const NAMESPACES = `${DRAWING} xmlns:r="${SCHEMAS}officeDocument/2006/relationships" xmlns:p="${SCHEMAS}presentationml/2006/main"`;
const TYPES = 'application/vnd.openxmlformats-officedocument';

const MASTER = 'ppt/slideMasters/slideMaster1.xml';
const TITLE_LAYOUT = 'ppt/slideLayouts/slideLayout1.xml';
const CONTENT_LAYOUT = 'ppt/slideLayouts/slideLayout2.xml';
const SLIDE = 'ppt/slides/slide1.xml';
const THEME = 'ppt/theme/theme1.xml';

const COLORS = {
  dk1: '0F172A',
  lt1: 'FFFFFF',
  dk2: '475569',
  lt2: 'F1F5F9',
  accent1: '2563EB',
  accent2: 'F97316',
  accent3: '10B981',
  accent4: 'F59E0B',
  accent5: '8B5CF6',
  accent6: 'EC4899',
  hlink: '1D4ED8',
  folHlink: '7C3AED',
};
const ROLES = Object.keys(COLORS).map(
  (slot) => `${slot.replace('dk', 'tx').replace('lt', 'bg')}="${slot}"`,
);
const FONT = '<a:latin typeface="Calibri"/><a:ea typeface=""/><a:cs typeface=""/>';

const fillOf = (color: string) => `<a:solidFill><a:schemeClr val="${color}"/></a:solidFill>`;
/** A theme has a subtle, a moderate and an intense form of each style. */
const thrice = (list: string, style: string) => `<a:${list}>${style.repeat(3)}</a:${list}>`;

const THEME_XML = `<a:theme ${DRAWING} name="Plain"><a:themeElements><a:clrScheme name="Plain">
${Object.entries(COLORS)
  .map(([slot, hex]) => `<a:${slot}><a:srgbClr val="${hex}"/></a:${slot}>`)
  .join('')}
</a:clrScheme><a:fontScheme name="Plain"><a:majorFont>${FONT}</a:majorFont><a:minorFont>${FONT}</a:minorFont></a:fontScheme>
<a:fmtScheme name="Plain">${thrice('fillStyleLst', fillOf('phClr'))}
${thrice('lnStyleLst', `<a:ln w="12700">${fillOf('phClr')}</a:ln>`)}
${thrice('effectStyleLst', '<a:effectStyle><a:effectLst/></a:effectStyle>')}
${thrice('bgFillStyleLst', fillOf('phClr'))}</a:fmtScheme></a:themeElements></a:theme>`;

interface Placeholder {
  name: string;
  role: string;
  /** Its top and its height, in EMU. Without them it lies where its parent does. */
  band?: [number, number];
  anchor?: 'ctr' | 'b';
  style?: string;
}

function shapeOf({ name, role, band, anchor, style = '' }: Placeholder, index: number): string {
  const frame = band
    ? `<a:xfrm><a:off x="838200" y="${band[0]}"/><a:ext cx="10515600" cy="${band[1]}"/></a:xfrm><a:prstGeom prst="rect"><a:avLst/></a:prstGeom>`
    : '';
  const body = band
    ? `<a:bodyPr anchor="${anchor ?? 't'}"><a:normAutofit/></a:bodyPr>`
    : '<a:bodyPr/>';
  return `<p:sp><p:nvSpPr><p:cNvPr id="${index + 2}" name="${name}"/><p:cNvSpPr/><p:nvPr><p:ph ${role}/></p:nvPr></p:nvSpPr>
<p:spPr>${frame}</p:spPr><p:txBody>${body}<a:lstStyle>${style}</a:lstStyle><a:p/></p:txBody></p:sp>`;
}

const contentOf = (placeholders: Placeholder[], name = '', background = '') =>
  `<p:cSld name="${name}">${background}<p:spTree><p:nvGrpSpPr><p:cNvPr id="1" name=""/><p:cNvGrpSpPr/><p:nvPr/></p:nvGrpSpPr>
<p:grpSpPr/>${placeholders.map(shapeOf).join('')}</p:spTree></p:cSld>`;

const levelOf = (paragraph: string, inner: string, run: string, color = 'tx1', font = 'mn') =>
  `<a:lvl1pPr ${paragraph}>${inner}<a:defRPr ${run}>${fillOf(color)}<a:latin typeface="+${font}-lt"/></a:defRPr></a:lvl1pPr>`;

const TITLE = { name: 'Title', role: 'type="title"' };
const COVER_TITLE = { name: 'Title', role: 'type="ctrTitle"' };
const SUBTITLE = { name: 'Subtitle', role: 'type="subTitle" idx="1"' };
const BULLET =
  '<a:spcBef><a:spcPts val="1000"/></a:spcBef><a:buFont typeface="Arial"/><a:buChar char="•"/>';

const MASTER_CONTENT = contentOf(
  [
    { ...TITLE, band: [365125, 1325563], anchor: 'ctr' },
    { name: 'Text', role: 'type="body" idx="1"', band: [1825625, 4351338] },
  ],
  '',
  '<p:bg><p:bgRef idx="1001"><a:schemeClr val="bg1"/></p:bgRef></p:bg>',
);
const COVER_CONTENT = contentOf(
  [
    {
      ...COVER_TITLE,
      band: [1122363, 2387600],
      anchor: 'b',
      style: levelOf('algn="ctr"', '', 'sz="5400"', 'tx1', 'mj'),
    },
    {
      ...SUBTITLE,
      band: [3602038, 1655762],
      style: levelOf('marL="0" indent="0" algn="ctr"', '<a:buNone/>', 'sz="2400"', 'tx2'),
    },
  ],
  'Title Slide',
);

const partOf = (
  name: string,
  kind: string,
  content: string,
  related: NewPart['related'],
): NewPart => ({
  name,
  contentType: `${TYPES}.presentationml.${kind}+xml`,
  content,
  related,
});

const layoutOf = (name: string, type: string, content: string) =>
  partOf(
    name,
    'slideLayout',
    `<p:sldLayout ${NAMESPACES} type="${type}">${content}</p:sldLayout>`,
    [['slideMaster', MASTER]],
  );

/** One wide title slide, with a layout for the slides that follow. */
export const BLANK_PRESENTATION: NewPart[] = [
  partOf(
    'ppt/presentation.xml',
    'presentation.main',
    `<p:presentation ${NAMESPACES}><p:sldMasterIdLst><p:sldMasterId id="2147483648" r:id="rId1"/></p:sldMasterIdLst>
<p:sldIdLst><p:sldId id="256" r:id="rId2"/></p:sldIdLst>
<p:sldSz cx="12192000" cy="6858000"/><p:notesSz cx="6858000" cy="9144000"/></p:presentation>`,
    [
      ['slideMaster', MASTER],
      ['slide', SLIDE],
      ['theme', THEME],
    ],
  ),
  partOf(
    MASTER,
    'slideMaster',
    `<p:sldMaster ${NAMESPACES}>${MASTER_CONTENT}<p:clrMap ${ROLES.join(' ')}/>
<p:sldLayoutIdLst><p:sldLayoutId id="2147483649" r:id="rId1"/><p:sldLayoutId id="2147483650" r:id="rId2"/></p:sldLayoutIdLst>
<p:txStyles><p:titleStyle>${levelOf('algn="l"', '<a:buNone/>', 'sz="4000" b="1"', 'tx1', 'mj')}</p:titleStyle>
<p:bodyStyle>${levelOf('marL="285750" indent="-285750"', BULLET, 'sz="2800"')}</p:bodyStyle><p:otherStyle/></p:txStyles></p:sldMaster>`,
    [
      ['slideLayout', TITLE_LAYOUT],
      ['slideLayout', CONTENT_LAYOUT],
      ['theme', THEME],
    ],
  ),
  layoutOf(TITLE_LAYOUT, 'title', COVER_CONTENT),
  layoutOf(
    CONTENT_LAYOUT,
    'obj',
    contentOf([TITLE, { name: 'Content', role: 'idx="1"' }], 'Title and Content'),
  ),
  partOf(SLIDE, 'slide', `<p:sld ${NAMESPACES}>${contentOf([COVER_TITLE, SUBTITLE])}</p:sld>`, [
    ['slideLayout', TITLE_LAYOUT],
  ]),
  { name: THEME, contentType: `${TYPES}.theme+xml`, content: THEME_XML },
];
