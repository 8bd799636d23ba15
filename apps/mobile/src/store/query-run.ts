import { create } from 'zustand';

export const useQueryRun = create(() => ({ text: '' }));

export function clearQueryRun(): void {
  useQueryRun.setState(useQueryRun.getInitialState());
}
