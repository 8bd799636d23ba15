import { useContext, type PropsWithChildren, type ReactNode } from 'react';
import { ArchiveContext } from '@/shared/archive-context';

/** The navigator sets itself up while the archive opens. Only what is inside a screen waits. */
export function WhenOpen({ children }: PropsWithChildren): ReactNode {
  return useContext(ArchiveContext) && children;
}
