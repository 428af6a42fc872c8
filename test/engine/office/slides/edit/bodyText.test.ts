import { expect, test } from 'vitest';

import { textOfBody, withTextChange } from '@/engine/office/slides/edit/bodyText';
import { parseXml, writeXml } from '@/engine/office/xml/syntax';
import { changeBetween } from '@/utils/textChange';

import { createDice } from '../../../../../dev/bench/corners/scenes/dice';

const run = (text: string, format = '') => `<r>${format}<t>${text}</t></r>`;
const BOLD = '<rPr b="1"/>';
const LINK = '<rPr><hlinkClick r:id="rId5"/></rPr>';

function retyped(paragraphs: string, ...texts: string[]) {
  let body = parseXml(`<txBody>${paragraphs}</txBody>`);
  for (const text of texts) body = withTextChange(body, changeBetween(textOfBody(body), text));
  return writeXml(body).replace(/<\/?txBody>/g, '');
}

test('fixing one letter changes that letter, and keeps bold, a link, a field and a break', () => {
  const xml = `<p><pPr lvl="1"/>${run('Pay ')}${run('007 rant', BOLD)}<br/>${run('here', LINK)}<fld type="slidenum"><t>3</t></fld></p>`;
  expect(retyped(xml, 'Pay 007 rent\nhere3')).toBe(xml.replace('rant', 'rent'));
});

test('Enter makes a paragraph like its own, and Backspace joins them again', () => {
  const paragraph = (text: string) => `<p><pPr lvl="1"/>${run(text, BOLD)}</p>`;
  expect(retyped(paragraph('onetwo'), 'one\ntwo')).toBe(paragraph('one') + paragraph('two'));
  expect(retyped(paragraph('onetwo'), 'one\ntwo', 'onetwo')).toBe(paragraph('onetwo'));
});

test('a box that is emptied keeps its look for the next text', () => {
  expect(retyped(`<p>${run('Old', BOLD)}</p>`, '', 'New')).toContain(run('New', BOLD));
});

test('deleting a whole paragraph leaves the next one its own level', () => {
  const second = `<p><pPr lvl="2"/>${run('two')}</p>`;
  expect(retyped(`<p>${run('one')}</p>${second}`, 'two')).toBe(second);
});

test('typing after a link does not lengthen it', () => {
  expect(retyped(`<p>${run('here', LINK)}</p>`, 'here!')).toBe(
    `<p>${run('here', LINK)}${run('!', '<rPr/>')}</p>`,
  );
});

test('after any run of changes the box holds what was typed', () => {
  const dice = createDice(9);
  let body = parseXml(
    `<txBody><p>${run('a😀', BOLD)}<br/><fld><t>12</t></fld></p><p/><p>${run('&amp; b', LINK)}</p></txBody>`,
  );
  for (let step = 0; step < 300; step++) {
    const letters = Array.from(textOfBody(body));
    letters.splice(
      dice.count(0, letters.length),
      dice.count(0, 2),
      dice.pick(['', 'x', '\n', '<&>', '😁']),
    );
    const typed = letters.join('');
    body = parseXml(writeXml(withTextChange(body, changeBetween(textOfBody(body), typed))));
    expect(textOfBody(body)).toBe(typed);
  }
});
