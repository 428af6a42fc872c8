import { type IRunOptions, PageNumber, type ParagraphChild, SoftHyphen, Tab, TextRun } from 'docx';

import type { Relations } from '../../docxContent';
import { type Run, SOFT_HYPHEN } from '../blocks';
import { cutBefore } from '../measures';
import { RIGHT_TO_LEFT } from '../read/scripts';
import { writeLink } from './links';
import { type BaseLook, differencesOf } from './styles';
import { shadingOf } from './units';

const UP_TO_MARK = /[^\t\u00ad]*[\t\u00ad]|[^\t\u00ad]+/g;

function writeRun(run: Run, style: BaseLook, isRightToLeft: boolean): TextRun[] {
  const { look, script } = run;
  const isLeftward =
    RIGHT_TO_LEFT.test(run.text) || (isRightToLeft && !/[A-Za-z\d]/.test(run.text));
  const options: IRunOptions = {
    ...differencesOf(look, style),
    scale: look.scalePercent === 100 ? undefined : look.scalePercent,
    characterSpacing: look.spacingTwips + run.fitTwips || undefined,
    superScript: script === 'super' || undefined,
    subScript: script === 'sub' || undefined,
    underline: run.isUnderlined ? {} : undefined,
    strike: run.isStruck,
    shading: shadingOf(run.shade),
    rightToLeft: isLeftward || undefined,
  };
  if (run.isPageNumber) return [new TextRun({ ...options, children: [PageNumber.CURRENT] })];
  // Text is never given as a child, where `docx` would take the word SECTION for a field.
  return (run.text.match(UP_TO_MARK) ?? []).map((part) => {
    const mark = part[part.length - 1];
    if (mark !== '\t' && mark !== SOFT_HYPHEN) return new TextRun({ ...options, text: part });
    const children = [mark === '\t' ? new Tab() : new SoftHyphen()];
    return new TextRun({ ...options, text: part.slice(0, -1), children });
  });
}

export const writeRuns = (
  runs: Run[],
  style: BaseLook,
  isRightToLeft: boolean,
  relations: Relations,
) =>
  cutBefore(runs, (run, before) => run.link !== before.link).flatMap((group): ParagraphChild[] => {
    const children = group.flatMap((run) => writeRun(run, style, isRightToLeft));
    const { link } = group[0];
    return link === undefined ? children : [writeLink(link, children, relations)];
  });
