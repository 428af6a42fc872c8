import { runCases, type Cases, type Inputs } from './cases';

export const CLOSING_LINE = 'Hermes finished: ';

function toBytes(latin1: string): Uint8Array {
  const bytes = new Uint8Array(latin1.length);
  for (let index = 0; index < bytes.length; index++) bytes[index] = latin1.charCodeAt(index);
  return bytes;
}

/** The VM's side of a run. It has no files, so bytes come in as strings and results are printed. */
export async function report(load: () => { cases: Cases }, embedded: Record<string, string>) {
  try {
    const inputs: Inputs = {};
    for (const [name, latin1] of Object.entries(embedded)) inputs[name] = toBytes(latin1);
    const results = await runCases(load().cases, inputs);
    console.log(CLOSING_LINE + JSON.stringify(results));
  } catch (error) {
    for (let cause = error; cause; cause = (cause as Error).cause) {
      console.log((cause as Error).stack ?? cause);
    }
  }
}
