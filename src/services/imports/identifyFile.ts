import type { DocumentType } from '@/domain/document';
import type { Engine, FileFacts } from '@/domain/engine';
import { AppError } from '@/domain/errors';
import { type FormatSigns, refuseBySigns, UNTYPED_OFFICE_WARNINGS } from '@/domain/fileFormats';
import type { StoredPath } from '@/domain/ports/files';

const TEXT_FORMAT_EXTENSIONS: FormatSigns = {
  csv: /^csv$/,
  tsv: /^tsv$/,
  html: /^(x?html?|mht(ml)?)$/,
  xml: /^(xml|gpx|kml|plist|rss)$/,
  svg: /^svg$/,
  rtf: /^rtf$/,
  postScript: /^e?ps$/,
  json: /^(jsonl?|geojson|ipynb)$/,
  markdown: /^(md|markdown)$/,
  mail: /^(eml|mbox)$/,
  contact: /^vcf$/,
  calendar: /^ics$/,
  subtitles: /^(srt|vtt)$/,
  code: /^([jt]sx?|css|py|java|kt|cpp|php|rb|sh|bat|ps1|sql|tex|ya?ml|toml|ini)$/,
};
// Banks and older programs export plain text under these.
const BINARY_FORMAT_EXTENSION = /^(doc|xls|ppt|od[tsp]|epub|zip)$/;

const extensionOf = (fileName: string) => /\.(\w+)\s*$/.exec(fileName)?.[1].toLowerCase() ?? '';

function refuseOtherFormat(extension: string) {
  refuseBySigns(TEXT_FORMAT_EXTENSIONS, extension);
  if (!BINARY_FORMAT_EXTENSION.test(extension)) return;
  const reason = `Deckle does not take .${extension} files. This one holds plain text, so you can rename it to end in .txt.`;
  throw new AppError('unsupportedType', reason);
}

/**
 * What an import records. The content decides, and the name counts only where the content cannot
 * tell: text may be a CSV, and a locked Office file hides which program it is for.
 */
export async function identifyFile(
  engine: Pick<Engine, 'inspect'>,
  path: StoredPath,
  fileName: string,
): Promise<FileFacts> {
  const facts = await engine.inspect(path);
  const extension = extensionOf(fileName);
  if (facts.type === 'txt') refuseOtherFormat(extension);

  const isUntyped =
    facts.type === 'docx' && Object.values(UNTYPED_OFFICE_WARNINGS).includes(facts.warning ?? '');
  return isUntyped && (extension === 'xlsx' || extension === 'pptx')
    ? { ...facts, type: extension }
    : facts;
}

export function requireType(type: DocumentType, wanted: readonly DocumentType[]): void {
  if (wanted.includes(type)) return;
  const names = wanted.map((each) => each.toUpperCase()).join(' or ');
  const reason = `Only ${names} files can be used here. This one is ${type.toUpperCase()}.`;
  throw new AppError('unsupportedType', reason);
}
