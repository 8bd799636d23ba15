import type { ImportProgress, ImportReport } from '@mailsearch/core';
import { create } from 'zustand';

export interface ImportState {
  /** Null while no import runs. */
  progress: ImportProgress | null;
  report: ImportReport | null;
}

export const useImportState = create<ImportState>(() => ({ progress: null, report: null }));
