import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef } from 'react';

import { createSearch } from '../../data/glossary/search';
import type { GlossaryTerm } from '../../data/glossary/term';
import { useWording } from '../../i18n/wording';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { useListPadding } from '../useListPadding';
import { TermRow } from './TermRow';

// Or the list would follow its first row down, past closer matches.
const fromTheTop = { disabled: true };

// The same functions each time, so that a search redraws only the rows that changed.
const idOf = ({ id }: GlossaryTerm) => id;
const renderRow = ({ item }: { item: GlossaryTerm }) => <TermRow term={item} />;

export function TermList({ query, onClear }: { query: string; onClear: () => void }) {
  const { t, language } = useWording();
  const search = useMemo(() => createSearch(language), [language]);
  const terms = useMemo(() => search(query), [search, query]);
  const padding = useListPadding();
  const list = useRef<FlashListRef<GlossaryTerm>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0 }), [query]);

  return (
    <FlashList
      ref={list}
      testID="glossary-list"
      data={terms}
      keyExtractor={idOf}
      renderItem={renderRow}
      ListEmptyComponent={
        <EmptyState title={t('glossary.noMatch')}>
          <Button kind="secondary" label={t('glossary.showAll')} onPress={onClear} />
        </EmptyState>
      }
      maintainVisibleContentPosition={fromTheTop}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={terms.length > 0 ? padding : undefined}
    />
  );
}
