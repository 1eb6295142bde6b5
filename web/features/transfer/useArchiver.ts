import { useMemo } from 'react';

import type { Archiver } from '@data/files/Archiver';
import { useInventory } from '@data/hooks/useInventory';
import type { BlobFileStore } from '@web/files/BlobFileStore';
import { createBlobArchiver } from '@web/files/createBlobArchiver';

export function useArchiver(): Archiver {
  const { files } = useInventory();
  return useMemo(() => createBlobArchiver(files as BlobFileStore), [files]);
}
