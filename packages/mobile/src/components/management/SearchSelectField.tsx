// A field that picks one row of a list which is too long to load whole, through a server search.
import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ComponentProps, Fragment, type ReactNode, useState } from 'react';

import { t } from '../../strings';
import {
  AppText,
  Button,
  Column,
  type PaginatedList,
  PickerField,
  QueryState,
  SearchField,
  Sheet,
} from '../ui';

type ListQuery<Item> = ComponentProps<typeof PaginatedList<Item>>['query'];

interface SearchSelectFieldProps<Item> {
  label: string;
  valueText: string | undefined;
  error?: string;
  searchText: string;
  onSearchTextChange: (searchText: string) => void;
  query: ListQuery<Item>;
  renderItem: (item: Item, selectItem: () => void) => ReactNode;
  onSelect: (item: Item) => void;
  emptyMessage?: string;
  /** An alternative to the listed rows, such as creating one. */
  action: { label: string; icon: LucideIcon; onPress: () => void };
}

export function SearchSelectField<Item extends { id: number }>({
  label,
  valueText,
  error,
  searchText,
  onSearchTextChange,
  query,
  renderItem,
  onSelect,
  emptyMessage = t('common.noResults'),
  action,
}: SearchSelectFieldProps<Item>) {
  const [isOpen, setIsOpen] = useState(false);

  function closeSheet(): void {
    setIsOpen(false);
    onSearchTextChange('');
  }

  return (
    <>
      <PickerField
        {...{ label, valueText, error }}
        icon={ChevronDown}
        placeholder={t('common.select')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={closeSheet} title={label}>
        <SearchField value={searchText} onChangeText={onSearchTextChange} />
        <Button
          {...action}
          variant="tinted"
          size="small"
          onPress={() => {
            closeSheet();
            action.onPress();
          }}
        />
        <QueryState query={query}>
          {({ pages }) => {
            const items = pages.flatMap(page => page.results);
            return items.length === 0 ? (
              <AppText color="textSecondary" isCentered>
                {emptyMessage}
              </AppText>
            ) : (
              <Column gap="lg">
                {items.map(item => (
                  <Fragment key={item.id}>
                    {renderItem(item, () => {
                      closeSheet();
                      onSelect(item);
                    })}
                  </Fragment>
                ))}
              </Column>
            );
          }}
        </QueryState>
        {query.hasNextPage && (
          <Button
            label={t('fleet.showMore')}
            variant="secondary"
            size="small"
            onPress={() => query.fetchNextPage()}
          />
        )}
      </Sheet>
    </>
  );
}
