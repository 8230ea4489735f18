// Asks staff for the text that a rider reads with a note or a rejection.
import { useState } from 'react';

import { MAX_STAFF_NOTE_LENGTH } from '../../helpers/requestSchema';
import { t } from '../../strings';
import { ChoiceChips, ConfirmationSheet, TextField } from '../ui';

interface StaffTextSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  label: string;
  templates: readonly string[];
  confirmLabel: string;
  isDestructive?: boolean;
  isLoading: boolean;
  onSubmit: (text: string) => void;
  onClose: () => void;
}

/** The text outlives closing the sheet, so a stray tap loses nothing. */
export function StaffTextSheet({ label, templates, onSubmit, ...sheetProps }: StaffTextSheetProps) {
  const [text, setText] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isBlank = text.trim() === '';

  function submitText(): void {
    setWasSubmitted(true);
    if (!isBlank) {
      onSubmit(text);
    }
  }

  return (
    <ConfirmationSheet {...sheetProps} onConfirm={submitText}>
      <ChoiceChips
        label={t('requests.review.templates')}
        options={templates.map(template => ({ value: template, label: template }))}
        value={text}
        onChange={setText}
      />
      <TextField
        multiline
        label={label}
        maxLength={MAX_STAFF_NOTE_LENGTH}
        value={text}
        error={wasSubmitted && isBlank ? t('requests.review.textRequired') : null}
        onChangeText={setText}
      />
    </ConfirmationSheet>
  );
}
