import type { NewPart } from '../../package/newPackage';
import { WORD_NAMESPACE } from './markup';
import { contentTypeFor } from './parts/definitions';
import { headingStyleXml } from './parts/headingStyle';

const BODY_SIZE_PT = 11;

const A4_PAGE =
  '<w:sectPr><w:pgSz w:w="11906" w:h="16838"/><w:pgMar w:top="1440" w:right="1440" ' +
  'w:bottom="1440" w:left="1440" w:header="708" w:footer="708" w:gutter="0"/></w:sectPr>';

const STYLES =
  '<w:docDefaults><w:rPrDefault><w:rPr>' +
  '<w:rFonts w:ascii="Calibri" w:hAnsi="Calibri" w:cs="Arial"/>' +
  `<w:sz w:val="${2 * BODY_SIZE_PT}"/><w:szCs w:val="${2 * BODY_SIZE_PT}"/></w:rPr></w:rPrDefault>` +
  '<w:pPrDefault><w:pPr><w:spacing w:after="160" w:line="259" w:lineRule="auto"/></w:pPr>' +
  '</w:pPrDefault></w:docDefaults>' +
  '<w:style w:type="paragraph" w:default="1" w:styleId="Normal">' +
  '<w:name w:val="Normal"/><w:qFormat/></w:style>' +
  [1, 2, 3]
    .map((level) => headingStyleXml(`Heading${level}`, level, 'Normal', BODY_SIZE_PT))
    .join('') +
  '<w:style w:type="paragraph" w:styleId="ListParagraph"><w:name w:val="List Paragraph"/>' +
  '<w:basedOn w:val="Normal"/><w:uiPriority w:val="34"/><w:qFormat/>' +
  '<w:pPr><w:ind w:left="720"/><w:contextualSpacing/></w:pPr></w:style>';

// Without this, Word opens the file in Compatibility Mode.
const SETTINGS =
  '<w:compat><w:compatSetting w:name="compatibilityMode" ' +
  'w:uri="http://schemas.microsoft.com/office/word" w:val="15"/></w:compat>';

const part = (root: string, content: string, kind = root): NewPart => ({
  name: `word/${root}.xml`,
  contentType: contentTypeFor(kind),
  content: `<w:${root} xmlns:w="${WORD_NAMESPACE}">${content}</w:${root}>`,
});

export const BLANK_DOCUMENT: NewPart[] = [
  {
    ...part('document', `<w:body><w:p/>${A4_PAGE}</w:body>`, 'document.main'),
    related: [
      ['styles', 'word/styles.xml'],
      ['settings', 'word/settings.xml'],
    ],
  },
  part('styles', STYLES),
  part('settings', SETTINGS),
];
