import type { DocumentType } from '@/domain/document';
import type { EnginePorts } from '@/domain/ports';

import type { FileReader } from '../fileReader';

export type InspectPorts = Pick<EnginePorts, 'files' | 'pdfReader'>;

/** Knows one type of document. */
export interface Inspector {
  type: DocumentType;
  matches(file: FileReader): Promise<boolean>;
  /** Rejects a locked or damaged file with `cannotOpen`. */
  open(ports: InspectPorts, file: FileReader): Promise<{ pageCount: number | null }>;
}
