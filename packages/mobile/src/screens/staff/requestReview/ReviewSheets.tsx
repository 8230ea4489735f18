// The sheets with which staff leave a note on a request or reject it.
import { StaffTextSheet } from '../../../components/booking/StaffTextSheet';
import { useRejectRequest, useSaveReviewNote } from '../../../hooks/useRequestReview';
import { t } from '../../../strings';

export type ReviewSheetName = 'note' | 'reject';

interface ReviewSheetsProps {
  requestId: number;
  openSheet: ReviewSheetName | null;
  onClose: () => void;
  onFinish: (message: string) => void;
}

export function ReviewSheets({ requestId, openSheet, onClose, onFinish }: ReviewSheetsProps) {
  const path = { requestId };
  const saveNote = useSaveReviewNote({ onSuccess: () => onFinish(t('requests.review.noteSaved')) });
  const reject = useRejectRequest({ onSuccess: () => onFinish(t('requests.review.rejected')) });
  return (
    <>
      <StaffTextSheet
        isOpen={openSheet === 'note'}
        title={t('requests.review.leaveNote')}
        message={t('requests.review.noteMessage')}
        label={t('requests.review.noteLabel')}
        templates={[
          t('requests.review.noteTemplates.noSeat'),
          t('requests.review.noteTemplates.newLine'),
        ]}
        confirmLabel={t('requests.review.noteConfirm')}
        isLoading={saveNote.isPending}
        onSubmit={text => saveNote.mutate({ path, body: { text } })}
        onClose={onClose}
      />
      <StaffTextSheet
        isDestructive
        isOpen={openSheet === 'reject'}
        title={t('requests.review.rejectTitle')}
        message={t('requests.review.rejectMessage')}
        label={t('requests.detail.rejectionReason')}
        templates={[
          t('requests.review.rejectTemplates.area'),
          t('requests.review.rejectTemplates.times'),
        ]}
        confirmLabel={t('requests.review.rejectConfirm')}
        isLoading={reject.isPending}
        onSubmit={text => reject.mutate({ path, body: { text } })}
        onClose={onClose}
      />
    </>
  );
}
