import { useState } from 'react';

import { SearchBox } from '../components/glossary/SearchBox';
import { TermList } from '../components/glossary/TermList';
import { Header } from '../components/Header';
import { Column } from '../components/layout';
import { Screen } from '../components/Screen';
import { useWording } from '../i18n/wording';

export function GlossaryScreen() {
  const { t } = useWording();
  const [query, setQuery] = useState('');
  return (
    <Screen toBottomEdge withKeyboard header={<Header title={t('glossary.title')} />}>
      <Column>
        <SearchBox query={query} onChange={setQuery} />
      </Column>
      <TermList query={query} onClear={() => setQuery('')} />
    </Screen>
  );
}
