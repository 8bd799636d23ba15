import type { Archive } from '@mailsearch/core';
import { createContext, useContext } from 'react';

export const ArchiveContext = createContext<Archive | null>(null);

export function useArchive(): Archive {
  const archive = useContext(ArchiveContext);
  if (!archive) throw new Error('Screens are only shown once the archive is open');
  return archive;
}
