import { useImportState } from '@/store/import-state';

export function useIsNew(serial: number): boolean {
  return useImportState(({ newAfterSerial }) => serial > newAfterSerial);
}
