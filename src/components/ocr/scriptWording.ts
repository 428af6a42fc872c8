import { type Script, SCRIPT_NAMES, SCRIPTS } from '@/domain/ports/recogniser';

const names = SCRIPTS.map((script) => SCRIPT_NAMES[script]);

export const SCRIPTS_READ = `${names.slice(0, -1).join(', ')} and ${names[names.length - 1]}`;
export const SCRIPTS_NOT_READ =
  'Other scripts, such as Cyrillic, Greek and Arabic, cannot be read.';
export const WHAT_CAN_BE_READ = `Deckle reads sharp, well-lit print in ${SCRIPTS_READ}. ${SCRIPTS_NOT_READ}`;

export const SCRIPT_USES: Record<Script, string> = {
  latin: 'For English, Spanish, French, German and the like.',
  chinese: 'For Chinese, and any Latin letters among it.',
  devanagari: 'For Hindi, Marathi and Nepali, and any Latin letters among them.',
  japanese: 'For Japanese, and any Latin letters among it.',
  korean: 'For Korean, and any Latin letters among it.',
};
