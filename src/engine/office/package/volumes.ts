// JSZip loads a ZIP in one call that cannot be cut, and that passes over every byte. So a file is
// handed to it as small ZIPs, and one that holds a large part is loaded when that part is needed.
import JSZip from 'jszip';

import type { Task } from '@/domain/task';

import { type ByteReader, joinBytes, readerOf } from '../../image/bytes';
import { writeZipDirectory, type ZipEntry } from '../../inspect/office/zipDirectory';
import { findContent } from '../../inspect/office/zipEntry';
import { damagedError } from '../xml/syntax';

// About one slice of loading without a JIT.
const VOLUME_BYTES = 200_000;

interface Volume {
  /** Of its parts, as JSZip spells them. */
  names: string[];
  load(task: Task): Promise<JSZip['files']>;
}

const isLarge = ({ packedBytes }: ZipEntry) => packedBytes > VOLUME_BYTES;

/** Runs of neighbours. A large entry is alone in its run. */
function runsOf(directory: ZipEntry[]): ZipEntry[][] {
  const runs: ZipEntry[][] = [];
  let runBytes = Infinity;
  for (const entry of [...directory].sort((one, other) => one.headerOffset - other.headerOffset)) {
    runBytes += entry.packedBytes;
    if (runBytes > VOLUME_BYTES) {
      runs.push([]);
      runBytes = entry.packedBytes;
    }
    runs[runs.length - 1].push(entry);
  }
  return runs;
}

async function loadZip(packed: Uint8Array, entries: ZipEntry[]) {
  const zip = await JSZip.loadAsync(packed).catch(() => null);
  if (!zip) throw damagedError();
  // JSZip copies an entry's packed bytes when it is asked for the method that they already have.
  for (const { name, isStored } of entries) {
    if (isStored && zip.files[name]) zip.files[name].options.compression = 'STORE';
  }
  return zip.files;
}

function loaderOf(bytes: Uint8Array, entries: ZipEntry[]): Volume['load'] {
  const packed = joinBytes([bytes, writeZipDirectory(entries, bytes.length)]);
  let files: JSZip['files'] | undefined;
  return async (task) => {
    await task.checkpoint();
    files ??= await loadZip(packed, entries);
    await task.checkpoint();
    return files;
  };
}

/** The entry without its content. That is enough to name it, and to find what would fail a save. */
async function hollowLoaderOf(bytes: Uint8Array, entry: ZipEntry) {
  const start = await findContent(readerOf(bytes), entry);
  if (start === null || start + entry.packedBytes > bytes.length) throw damagedError();
  return loaderOf(bytes.subarray(0, start), [{ ...entry, packedBytes: 0 }]);
}

export async function readVolumes(file: ByteReader, directory: ZipEntry[], task: Task) {
  const runs = runsOf(directory);
  const volumes: Volume[] = [];
  for (const [index, run] of runs.entries()) {
    const start = run[0].headerOffset;
    const end = runs[index + 1]?.[0].headerOffset ?? file.sizeBytes;
    const bytes = await file.read(start, end - start);
    const entries = run.map((entry) => ({ ...entry, headerOffset: entry.headerOffset - start }));
    const load = loaderOf(bytes, entries);
    const loadNames = isLarge(entries[0]) ? await hollowLoaderOf(bytes, entries[0]) : load;
    const files = await loadNames(task);
    volumes.push({ names: Object.keys(files).filter((name) => !files[name].dir), load });
  }
  return volumes;
}
