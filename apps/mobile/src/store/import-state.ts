import type { ImportProgress, ImportReport } from '@mailsearch/core';
import { create } from 'zustand';

/** Only what passes with the app. What outlives it is read from the importer's standing. */
interface ImportState {
  /** Null while no import runs. */
  progress: ImportProgress | null;
  /** Of the last import, until the next one starts. */
  report: ImportReport | null;
  /** Deleting a mailbox stops an import too, but only the Stop button gets a toast. */
  stoppedByOwner: boolean;
  /** The keys of the problem banners that were closed since the last pull. */
  dismissed: string[];
  sampleOffer: 'notDue' | 'due' | 'answered';
}

export const useImportState = create<ImportState>(() => ({
  progress: null,
  report: null,
  stoppedByOwner: false,
  dismissed: [],
  sampleOffer: 'notDue',
}));
