export type Inputs = Record<string, Uint8Array>;

/** What a case file exports as `cases`. They run in order, and each returns or resolves to JSON. */
export type Cases = Record<string, (inputs: Inputs) => unknown>;

export interface CaseResult {
  value: unknown;
  durationMs: number;
}

export type CaseResults = Record<string, CaseResult>;

/** FNV-1a, which keeps a megabyte of pixels to one comparable line. */
function fingerprint(view: ArrayBufferView): string {
  const bytes = new Uint8Array(view.buffer, view.byteOffset, view.byteLength);
  let hash = 0x811c9dc5;
  for (let index = 0; index < bytes.length; index++) {
    hash = Math.imul(hash ^ bytes[index], 0x01000193);
  }
  return `${bytes.length} bytes #${(hash >>> 0).toString(16)}`;
}

/** JSON would make these all alike, and two engines that disagree would seem to agree. */
function keepDistinct(_key: string, value: unknown): unknown {
  if (ArrayBuffer.isView(value)) return fingerprint(value);
  if (value instanceof ArrayBuffer) return fingerprint(new Uint8Array(value));
  if (value instanceof Map || value instanceof Set) return [...value];
  if (typeof value === 'number' && !Number.isFinite(value)) return String(value);
  return value;
}

/** Runs the cases on the engine that calls it. */
export async function runCases(cases: Cases, inputs: Inputs): Promise<CaseResults> {
  const results: CaseResults = {};
  for (const [name, run] of Object.entries(cases)) {
    const startMs = performance.now();
    const value = await run(inputs);
    const durationMs = performance.now() - startMs;
    if (value === undefined) throw new Error(`The case "${name}" returned nothing to compare.`);
    results[name] = { value: JSON.parse(JSON.stringify(value, keepDistinct)), durationMs };
  }
  return results;
}
