import RNFS from 'react-native-fs';

import { StorageFullError } from '@data/errors';

/** ENOSPC, NSFileWriteOutOfSpaceError and SQLITE_FULL, as the libraries report them. */
const DISK_FULL_PATTERN =
  /ENOSPC|No space left|ENSCOCOAERRORDOMAIN640|disk is full/;

/** Below this, a write that fails without naming a cause is attributed to the disk. */
const LOW_SPACE_BYTES = 30 * 1024 * 1024;

async function isDiskFull(error: unknown): Promise<boolean> {
  const { code, message } = error as { code?: unknown; message?: unknown };
  if (DISK_FULL_PATTERN.test(`${code} ${message}`)) {
    return true;
  }
  const { freeSpace } = await RNFS.getFSInfo();
  return freeSpace < LOW_SPACE_BYTES;
}

/** Runs `write`, and rejects with StorageFullError when it fails on a full disk. */
export async function withStorageErrors<Result>(
  write: () => Promise<Result>,
): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    throw (await isDiskFull(error)) ? new StorageFullError() : error;
  }
}
