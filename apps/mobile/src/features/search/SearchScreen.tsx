import type { ReactElement } from 'react';
import { Page } from '@/components/Page';
import { MailList } from './MailList';
import { SearchBar } from './SearchBar';

export function SearchScreen(): ReactElement {
  return (
    <Page>
      <SearchBar />
      <MailList />
    </Page>
  );
}
