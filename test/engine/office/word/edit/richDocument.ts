import {
  control,
  field,
  fieldMark,
  fieldStart,
  link,
  p,
  PICTURE,
  reference,
  run,
  table,
} from '../../../../support/wordEditing';

export const TRACKING = { settings: '<w:trackRevisions/>' };

export const INSERTED = `<w:ins w:id="7" w:author="Legal">${run('promptly')}</w:ins>`;
const DELETED = '<w:del w:id="8" w:author="Legal"><w:r><w:delText>soon</w:delText></w:r></w:del>';
export const CHECK_BOX = control(
  '<w14:checkbox><w14:checked w14:val="0"/></w14:checkbox>',
  run('☐'),
);

export const RICH_CONTENT =
  `<w:bookmarkStart w:id="1" w:name="Terms"/>${run('Pay ')}${run('the invoise', '<w:b/>')}` +
  `<w:bookmarkEnd w:id="1"/><w:commentRangeStart w:id="3"/>${link(' online')}<w:commentRangeEnd w:id="3"/>` +
  `${reference('comment', 3)}${reference('footnote', 2)}${INSERTED}${DELETED}${field('PAGE', '12')}` +
  `<unknown kept="yes"><!-- as it is --></unknown>${control('<w:id w:val="5"/>', run('by card'))}`;

export const RICH_PARTS = {
  footnotes: `<w:footnote w:type="separator" w:id="0"/><w:footnote w:id="2">${p('Within 30 days')}</w:footnote>`,
  comments: `<w:comment w:id="3" w:author="Legal">${p('Which site?')}</w:comment>`,
};

export const RICH_BODY =
  p(fieldStart('TOC') + link('First entry')) +
  p(run('Second entry') + field('PAGEREF Terms', '1')) +
  p(`${fieldMark('end')}<w:bookmarkStart w:id="9" w:name="Long"/>`) +
  p(RICH_CONTENT, '<w:jc w:val="center"/>').replace('<w:p>', '<w:p w14:paraId="1A">') +
  table([p('Rent'), p('900')], [table([p('Inner')]) + p(''), p(CHECK_BOX + PICTURE)]) +
  p(`<w:fldSimple w:instr="DATE">${run('1 May')}</w:fldSimple>`, '<w:sectPr><w:cols/></w:sectPr>') +
  control('<w:id w:val="6"/><w:text/>', p('Title')) +
  `<w:bookmarkEnd w:id="9"/>${p(run('The end', '<w:i/><w:rPrChange w:id="11" w:author="Legal"><w:rPr/></w:rPrChange>'))}`;
