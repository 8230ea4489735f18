// The ranked lines, the chosen line's seat plan and the pickup of a request under review.
import { useDeferredValue, useState } from 'react';

import type { LineCandidate } from '../../../api';
import { LineCandidateCard } from '../../../components/booking/LineCandidateCard';
import { PickupFields } from '../../../components/booking/PickupFields';
import {
  AppText,
  Card,
  CardSkeleton,
  Column,
  EmptyState,
  QueryState,
  SearchField,
  SeatPlan,
  SectionTitle,
  Sheet,
  TextField,
} from '../../../components/ui';
import { isGoodFit } from '../../../helpers/lineFit';
import { MAX_PLACE_NAME_LENGTH, MAX_STAFF_NOTE_LENGTH } from '../../../helpers/requestSchema';
import type { AssignmentDraft } from '../../../hooks/useAssignmentDraft';
import { useLineCandidates } from '../../../hooks/useRequestReview';
import { t } from '../../../strings';

const SHORTLIST_LENGTH = 2;

interface AssignmentFormProps {
  requestId: number;
  draft: AssignmentDraft;
  onLeaveNote: () => void;
}

export function AssignmentForm({ requestId, draft, onLeaveNote }: AssignmentFormProps) {
  const [isSearching, setIsSearching] = useState(false);
  const { candidate: selected, pickup } = draft;

  function renderForm(candidates: LineCandidate[]) {
    if (!selected || !pickup) {
      return (
        <EmptyState
          illustration="route"
          title={t('requests.review.noLinesTitle')}
          message={t('requests.review.noLinesMessage')}
          actionLabel={t('requests.review.leaveNote')}
          onAction={onLeaveNote}
        />
      );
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
        <TextField
          multiline
          label={t('requests.review.staffNote')}
          maxLength={MAX_STAFF_NOTE_LENGTH}
          value={draft.staffNote}
          onChangeText={draft.changeStaffNote}
        />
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
  const search = useDeferredValue(searchText.trim().slice(0, MAX_PLACE_NAME_LENGTH));
  const query = useLineCandidates(requestId, search);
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
