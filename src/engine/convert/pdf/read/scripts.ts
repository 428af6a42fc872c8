export const RIGHT_TO_LEFT = /[\u0590-\u065f\u066d-\u06ef\u06fa-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
/** Chinese and Japanese: no spaces, and a line may end after any character. */
export const UNSPACED = /[\u2e80-\u30ff\u3400-\u9fff\uf900-\ufaff\uff00-\uff60]/;
export const HANGUL = /[\uac00-\ud7af]/;
/** Letters that join or change places, so that their widths cannot be added up. */
export const SHAPED = /[\u0600-\u109f\u1780-\u17ff\ufb50-\ufdff\ufe70-\ufefc]/;

const LETTERS = 'A-Za-z\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u02af\u0370-\u1fff\u3040-\ud7af';
export const LETTER = new RegExp(`[${LETTERS}]`);
export const LAST_WORD = new RegExp(`[${LETTERS}]+$`);
export const FIRST_WORD = new RegExp(`^[${LETTERS}]+`);
export const COMPOUND_WORD = new RegExp(`[${LETTERS}]+(-[${LETTERS}]+)*`);

export const startsSmall = (text: string) => text[0] !== text[0].toUpperCase();
export const startsCapital = (text: string) => text[0] !== text[0].toLowerCase();
