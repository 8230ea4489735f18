// The ranked lines, the chosen line's seat plan and the pickup of a request under review.
import { type ReactNode, useState } from 'react';

import type { LineCandidate } from '../../../api';
import { LineCandidateCard } from '../../../components/booking/LineCandidateCard';
import { PickupFields } from '../../../components/booking/PickupFields';
import {
  AppText,
  Card,
  CardSkeleton,
  Column,
  QueryState,
  SearchField,
  SeatPlan,
  SectionTitle,
  Sheet,
} from '../../../components/ui';
import { isGoodFit } from '../../../helpers/lineFit';
import type { AssignmentDraft } from '../../../hooks/useAssignmentDraft';
import { useLineCandidates } from '../../../hooks/useRequestReview';
import { useSearchQuery } from '../../../hooks/useSearchQuery';
import { t } from '../../../strings';

const SHORTLIST_LENGTH = 2;

interface AssignmentFormProps {
  requestId: number;
  draft: AssignmentDraft;
  /** Shown when no line has a free seat. */
  empty: ReactNode;
  /** Further fields, below the pickup. */
  children?: ReactNode;
}

export function AssignmentForm({ requestId, draft, empty, children }: AssignmentFormProps) {
  const [isSearching, setIsSearching] = useState(false);
  const { candidate: selected, pickup } = draft;

  function renderForm(candidates: LineCandidate[]) {
    if (!selected || !pickup) {
      return empty;
    }
    const shortlist = candidates.slice(0, SHORTLIST_LENGTH);
    const isShortlisted = shortlist.some(({ line }) => line.id === selected.line.id);
    return (
      <>
        <Column gap="sm">
          <SectionTitle
            title={t('requests.review.lines')}
            actionLabel={t('requests.review.moreLines')}
            onAction={() => setIsSearching(true)}
          />
          <Column role="radiogroup" aria-label={t('requests.review.lines')} gap="sm">
            {(isShortlisted ? shortlist : [...shortlist, selected]).map(candidate => (
              <LineCandidateCard
                key={candidate.line.id}
                candidate={candidate}
                isSelected={candidate.line.id === selected.line.id}
                isRecommended={candidate === candidates[0] && isGoodFit(candidate)}
                onPress={() => draft.selectLine(candidate)}
              />
            ))}
          </Column>
        </Column>
        <Card>
          <SeatPlan
            seats={selected.seats}
            selectedNumber={draft.seatNumber}
            onSelect={draft.selectSeat}
          />
        </Card>
        <PickupFields line={selected.line} value={pickup} onChange={draft.changePickup} />
        {children}
      </>
    );
  }

  return (
    <>
      <QueryState query={draft.candidatesQuery} skeleton={<CardSkeleton height={380} />}>
        {renderForm}
      </QueryState>
      {isSearching && (
        <LineSearchSheet
          requestId={requestId}
          selectedLineId={selected?.line.id}
          onSelect={draft.selectLine}
          onClose={() => setIsSearching(false)}
        />
      )}
    </>
  );
}

interface LineSearchSheetProps {
  requestId: number;
  selectedLineId: number | undefined;
  onSelect: (candidate: LineCandidate) => void;
  onClose: () => void;
}

function LineSearchSheet({ requestId, selectedLineId, onSelect, onClose }: LineSearchSheetProps) {
  const [searchText, setSearchText] = useState('');
  const query = useLineCandidates(requestId, useSearchQuery(searchText));
  return (
    <Sheet isOpen title={t('requests.review.moreLines')} onClose={onClose}>
      <SearchField
        placeholder={t('requests.review.searchLines')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryState query={query}>
        {candidates =>
          candidates.length === 0 ? (
            <AppText color="textSecondary" isCentered>
              {t('common.noResults')}
            </AppText>
          ) : (
            <Column role="radiogroup" aria-label={t('requests.review.moreLines')} gap="sm">
              {candidates.map(candidate => (
                <LineCandidateCard
                  key={candidate.line.id}
                  candidate={candidate}
                  isSelected={candidate.line.id === selectedLineId}
                  onPress={() => {
                    onSelect(candidate);
                    onClose();
                  }}
                />
              ))}
            </Column>
          )
        }
      </QueryState>
    </Sheet>
  );
}
