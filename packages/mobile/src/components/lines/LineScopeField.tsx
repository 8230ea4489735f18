// Picks one line or all lines, for a closure or an announcement.
import Globe from 'lucide-react-native/icons/globe';
import Route from 'lucide-react-native/icons/route';
import { useState } from 'react';

import type { LineScope } from '../../helpers/lineNoticeSchemas';
import { formatRideTimes } from '../../helpers/rideTimes';
import { useLines } from '../../hooks/useLines';
import { t } from '../../strings';
import { SearchSelectField } from '../management/SearchSelectField';
import { ListRow } from '../ui';

interface LineScopeFieldProps {
  value: LineScope;
  onChange: (scope: LineScope) => void;
}

export function LineScopeField({ value, onChange }: LineScopeFieldProps) {
  const [searchText, setSearchText] = useState('');
  return (
    <SearchSelectField
      label={t('lines.scope.label')}
      valueText={value?.name ?? t('lines.scope.all')}
      searchText={searchText}
      onSearchTextChange={setSearchText}
      query={useLines(searchText)}
      action={{ label: t('lines.scope.all'), icon: Globe, onPress: () => onChange(null) }}
      renderItem={(line, select) => (
        <ListRow icon={Route} title={line.name} subtitle={formatRideTimes(line)} onPress={select} />
      )}
      onSelect={({ id, name }) => onChange({ id, name })}
    />
  );
}
