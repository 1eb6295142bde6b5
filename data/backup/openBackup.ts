import sumBy from 'lodash/sumBy';

import { StorageFullError } from '@data/errors';
import type {
  ArchiveEntry,
  ArchiveOptions,
  Archiver,
  Extraction,
} from '@data/files/Archiver';
import type { FileStore, SourceFile } from '@data/files/FileStore';
import { readText } from '@data/files/readText';
import { getStoredName } from '@data/records/attachment';
import { LIMITS } from '@data/records/limits';
import { formatBytes } from '@data/values/formatCount';

import {
  createBackupError,
  type Manifest,
  MANIFEST_NAME,
  parseManifest,
} from './manifest';

/** Uncompressed sizes. Any other entry has the limit of an attachment. */
const BACKUP_LIMITS = {
  manifestBytes: 150 * 1024 ** 2,
  totalBytes: 20 * 1024 ** 3,
} as const;

/** A backup that passed every check that needs no extraction of its files. */
export interface Backup {
  source: SourceFile;
  manifest: Manifest;
  /** The archive entry of each attachment that has one, by attachment id. */
  entriesById: Map<string, ArchiveEntry>;
}

const DAMAGED_REASON =
  'is incomplete or isn’t a ZIP file. Copy or download it again.';

/** An absolute path, a drive letter or a ".." segment. */
const OUTSIDE_PATH = /^[\\/]|^[a-z]:|(^|[\\/])\.\.([\\/]|$)/i;

/** Safari unpacks a download, and compressing it again adds a directory. */
function isManifest({ path }: ArchiveEntry): boolean {
  return path.split('/').at(-1) === MANIFEST_NAME;
}

function checkEntries(fileName: string, entries: ArchiveEntry[]): void {
  const paths = new Set<string>();
  for (const entry of entries) {
    const { path, bytes, isEncrypted } = entry;
    const maxBytes = isManifest(entry)
      ? BACKUP_LIMITS.manifestBytes
      : LIMITS.fileBytes;
    if (OUTSIDE_PATH.test(path)) {
      throw createBackupError(
        fileName,
        `isn’t safe to open: “${path}” points outside the archive.`,
      );
    }
    if (bytes > maxBytes) {
      throw createBackupError(
        fileName,
        `is too large: “${path}” expands to more than ${formatBytes(maxBytes)}.`,
      );
    }
    if (isEncrypted) {
      throw createBackupError(
        fileName,
        'has a password. Unpack it and compress it again without one.',
      );
    }
    if (paths.has(path)) {
      throw createBackupError(
        fileName,
        `is damaged: it holds “${path}” twice.`,
      );
    }
    paths.add(path);
  }
  if (sumBy(entries, 'bytes') > BACKUP_LIMITS.totalBytes) {
    throw createBackupError(
      fileName,
      `is too large: it expands to more than ${formatBytes(BACKUP_LIMITS.totalBytes)}.`,
    );
  }
}

/** Extracts from `source`, and names it when its content is damaged. */
export async function extractBackup(
  archiver: Archiver,
  source: SourceFile,
  options: ArchiveOptions & { path?: string },
): Promise<Extraction> {
  try {
    return await archiver.extractArchive(source.uri, options);
  } catch (error) {
    throw error instanceof StorageFullError
      ? error
      : createBackupError(
          source.fileName,
          'is damaged. Copy or download it again.',
        );
  }
}

/** Reads and checks a backup. Rejects with a UserError that names the file and the cause. */
export async function openBackup(
  files: FileStore,
  archiver: Archiver,
  source: SourceFile,
): Promise<Backup> {
  const { fileName } = source;
  const entries = await archiver.listEntries(source.uri).catch(() => {
    throw createBackupError(fileName, DAMAGED_REASON);
  });
  checkEntries(fileName, entries);
  const path = entries.find(isManifest)?.path;
  if (path === undefined) {
    throw createBackupError(
      fileName,
      `isn’t a Holdall backup: it has no ${MANIFEST_NAME}.`,
    );
  }

  const extraction = await extractBackup(archiver, source, { path });
  const text = await readText(files, extraction.getUri(path)).finally(
    extraction.removeFiles,
  );
  const manifest = await parseManifest(fileName, text ?? '');

  const directory = path.slice(0, -MANIFEST_NAME.length);
  const entriesByPath = new Map(entries.map(entry => [entry.path, entry]));
  const entriesById = new Map<string, ArchiveEntry>();
  for (const attachment of manifest.attachments) {
    const entry = entriesByPath.get(directory + getStoredName(attachment));
    if (entry && entry.bytes !== attachment.bytes) {
      throw createBackupError(
        fileName,
        `is damaged: “${entry.path}” was changed after the export.`,
      );
    }
    if (entry) {
      entriesById.set(attachment.id, entry);
    }
  }
  return { source, manifest, entriesById };
}
