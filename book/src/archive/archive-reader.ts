import { strFromU8 } from 'fflate';
import type { FileReader } from '../files/file-store.ts';
import { ArchiveError } from './archive-error.ts';
import {
  assertWithinLimits,
  FORMAT_VERSION,
  getPageName,
  MANIFEST_NAME,
  manifestHeaderSchema,
  manifestSchema,
  type Manifest,
} from './archive-format.ts';
import { readZipDirectory, readZipEntry, rereadZipEntry } from './zip/zip-reader.ts';

/** Reads the entries of an archive by their names relative to the manifest. */
export interface ArchiveReader {
  manifest: Manifest;
  hasEntry: (name: string) => boolean;
  readEntry: (name: string) => Promise<Uint8Array>;
  /** Calls `visitPage` with the parsed JSON of each page of `section`, in order. */
  forEachPage: (section: string, visitPage: (page: unknown) => Promise<void>) => Promise<void>;
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(strFromU8(bytes));
  } catch {
    throw new ArchiveError('damaged');
  }
}

function parseManifest(json: unknown): Manifest {
  const header = manifestHeaderSchema.safeParse(json);
  if (!header.success) throw new ArchiveError('foreign');
  if (header.data.version > FORMAT_VERSION) throw new ArchiveError('newer');
  const manifest = manifestSchema.safeParse(json);
  if (!manifest.success) throw new ArchiveError('damaged');
  return manifest.data;
}

export async function createArchiveReader(file: FileReader): Promise<ArchiveReader> {
  const entries = await readZipDirectory(file);
  // An archive that was unpacked and zipped again has its content inside a directory.
  const manifestEntry = entries.find(({ name }) => name.split('/').at(-1) === MANIFEST_NAME);
  if (!manifestEntry) throw new ArchiveError('foreign');
  assertWithinLimits(entries);

  const manifest = parseManifest(parseJson(await readZipEntry(file, manifestEntry)));
  const prefix = manifestEntry.name.slice(0, -MANIFEST_NAME.length);
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));
  // On Hermes the CRC is most of the cost of a read, so each entry's is computed once.
  const verifiedNames = new Set<string>();

  async function readEntry(name: string): Promise<Uint8Array> {
    const entry = entriesByName.get(prefix + name);
    if (!entry) throw new ArchiveError('damaged');
    if (verifiedNames.has(name)) return rereadZipEntry(file, entry);
    const bytes = await readZipEntry(file, entry);
    verifiedNames.add(name);
    return bytes;
  }

  return {
    manifest,
    hasEntry: (name) => entriesByName.has(prefix + name),
    readEntry,
    async forEachPage(section, visitPage) {
      for (let pageIndex = 0; pageIndex < (manifest.pageCounts[section] ?? 0); pageIndex += 1)
        await visitPage(parseJson(await readEntry(getPageName(section, pageIndex))));
    },
  };
}
