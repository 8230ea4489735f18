// The active lines of a driver or vehicle.
import Route from 'lucide-react-native/icons/route';

import type { ServedLine } from '../../api';
import { formatRideTimes } from '../../helpers/rideTimes';
import { t } from '../../strings';
import { ListCard, ListRow, SectionTitle } from '../ui';

interface ServedLinesProps {
  lines: ServedLine[];
  onSelect: (lineId: number) => void;
}

export function ServedLines({ lines, onSelect }: ServedLinesProps) {
  if (lines.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('fleet.servedLines')} />
      <ListCard>
        {lines.map(line => (
          <ListRow
            key={line.id}
            icon={Route}
            title={line.name}
            subtitle={formatRideTimes(line)}
            onPress={() => onSelect(line.id)}
          />
        ))}
      </ListCard>
    </>
  );
}
