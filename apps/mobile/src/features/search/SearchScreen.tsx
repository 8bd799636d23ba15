import type { ReactElement } from 'react';
import { Page } from '@/components/Page';
import { FilterBar } from './FilterBar';
import { MailList } from './MailList';
import { SearchBar } from './SearchBar';
import { useListing } from './use-listing';

export function SearchScreen(): ReactElement {
  return (
    <Page>
      <SearchBar />
      <Results />
    </Page>
  );
}

/** Apart from the field, which a new listing has no reason to draw again. */
function Results(): ReactElement {
  const listing = useListing();
  const hasMail = listing.kind !== 'welcome' && listing.kind !== 'emptyMailbox';
  return (
    <>
      {hasMail && <FilterBar />}
      <MailList listing={listing} />
    </>
  );
}
