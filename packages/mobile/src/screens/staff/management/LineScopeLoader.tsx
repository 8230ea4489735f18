// Resolves a route's optional `lineId` to the line that a closure or an announcement concerns.
import type { ReactNode } from 'react';

import { QueryScreen } from '../../../components/management/QueryScreen';
import type { LineScope } from '../../../helpers/lineNoticeSchemas';
import { useLine } from '../../../hooks/useLines';

interface LineScopeLoaderProps {
  title: string;
  lineId: number | undefined;
  children: (scope: LineScope) => ReactNode;
}

export function LineScopeLoader({ title, lineId, children }: LineScopeLoaderProps) {
  const line = useLine(lineId);
  if (!lineId) {
    return children(null);
  }
  return (
    <QueryScreen title={title} query={line}>
      {({ id, name }) => children({ id, name })}
    </QueryScreen>
  );
}
