import { attribute, child, children, numberAttribute, type XmlElement } from '../xml/tree';
import { type NoteNumbering, readNoteNumbering } from './format/section';
import { isOn, lengthPt } from './format/values';

export interface Settings {
  defaultTabPt: number;
  /** Laid out as Word 2013 and later do, and not in compatibility mode. */
  isModern: boolean;
  hasEvenPageHeaders: boolean;
  mirrorsMargins: boolean;
  hasGutterAtTop: boolean;
  showsBackground: boolean;
  /** Otherwise only the larger of one paragraph's space after and the next's space before counts. */
  addsSpacing: boolean;
  /** Over the default paragraph style's usual size and alignment. */
  tableStylesWin: boolean;
  snapsLinesInTables: boolean;
  /** Justifies a line that a break ends. */
  stretchesBrokenLines: boolean;
  /** A page break at a paragraph's end leaves an empty line on the next page. */
  movesMarkAfterBreak: boolean;
  footnote: NoteNumbering;
  endnote: NoteNumbering;
}

const WORD_2013 = 15;

export function readSettings(settings: XmlElement | undefined): Settings {
  const compatibility = child(settings, 'compat');
  const hasQuirk = (tag: string) => isOn(child(compatibility, tag));
  const named = (name: string) =>
    children(compatibility, 'compatSetting').find((one) => attribute(one, 'name') === name);
  return {
    defaultTabPt: Math.max(1, lengthPt(child(settings, 'defaultTabStop')) ?? 36),
    isModern: (numberAttribute(named('compatibilityMode'), 'val') ?? 0) >= WORD_2013,
    hasEvenPageHeaders: isOn(child(settings, 'evenAndOddHeaders')),
    mirrorsMargins: isOn(child(settings, 'mirrorMargins')),
    hasGutterAtTop: isOn(child(settings, 'gutterAtTop')),
    showsBackground: isOn(child(settings, 'displayBackgroundShape')),
    addsSpacing: hasQuirk('doNotUseHTMLParagraphAutoSpacing'),
    tableStylesWin: !isOn(named('overrideTableStyleFontSizeAndJustification')),
    snapsLinesInTables: hasQuirk('adjustLineHeightInTable'),
    stretchesBrokenLines: !hasQuirk('doNotExpandShiftReturn'),
    movesMarkAfterBreak: hasQuirk('splitPgBreakAndParaMark'),
    footnote: readNoteNumbering(child(settings, 'footnotePr')),
    endnote: readNoteNumbering(child(settings, 'endnotePr')),
  };
}
