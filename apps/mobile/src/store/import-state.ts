import type { ImportProgress, ImportReport } from '@mailsearch/core';
import { create } from 'zustand';

interface ImportState {
  /** Null while no import runs. */
  progress: ImportProgress | null;
  /** Of the last import, until the next one starts. */
  report: ImportReport | null;
  /** Messages with a higher serial are marked as new. */
  newAfterSerial: number;
  /** Deleting a mailbox stops an import too, but only the Stop button gets a toast. */
  stoppedByOwner: boolean;
  /** Mailboxes whose problem banner was closed since the last import. */
  dismissed: string[];
  sampleOffer: 'notDue' | 'due' | 'answered';
}

export const useImportState = create<ImportState>(() => ({
  progress: null,
  report: null,
  newAfterSerial: Infinity,
  stoppedByOwner: false,
  dismissed: [],
  sampleOffer: 'notDue',
}));
