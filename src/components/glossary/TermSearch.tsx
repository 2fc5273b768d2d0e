import { useState } from 'react';

import { Column } from '../layout';
import { SearchBox } from './SearchBox';
import { TermList } from './TermList';

export function TermSearch() {
  const [query, setQuery] = useState('');
  return (
    <>
      <Column>
        <SearchBox query={query} onChange={setQuery} />
      </Column>
      <TermList query={query} onClear={() => setQuery('')} />
    </>
  );
}
