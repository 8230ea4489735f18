// The next step for a report that is not closed, beside the button that calls its reporter.
import { zodResolver } from '@hookform/resolvers/zod';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import type { StaffEmergency } from '../../api';
import { Button, ConfirmationSheet, FormTextField, Row } from '../../components/ui';
import { closingSchema } from '../../helpers/emergencies';
import { useDialer } from '../../hooks/useDialer';
import { useAcknowledgeEmergency, useCloseEmergency } from '../../hooks/useEmergencies';
import { showFormError } from '../../services/errorMessages';
import { t } from '../../strings';

interface EmergencyActionsProps {
  emergency: StaffEmergency;
  size?: 'small' | 'regular';
}

export function EmergencyActions({ emergency, size }: EmergencyActionsProps) {
  const path = { emergencyId: emergency.id };
  const openDialer = useDialer();
  const [isClosing, setIsClosing] = useState(false);
  const form = useForm({ resolver: zodResolver(closingSchema), defaultValues: { note: '' } });
  const acknowledge = useAcknowledgeEmergency();
  const close = useCloseEmergency({
    onSuccess: () => setIsClosing(false),
    onError: error => showFormError(form, error),
  });

  return (
    <Row gap="sm">
      {emergency.status === 'open' ? (
        <Button
          label={t('emergencies.staff.acknowledge')}
          variant="danger"
          size={size}
          flex={3}
          isLoading={acknowledge.isPending}
          onPress={() => acknowledge.mutate({ path })}
        />
      ) : (
        <Button
          label={t('emergencies.staff.close')}
          variant="tinted"
          size={size}
          flex={3}
          onPress={() => setIsClosing(true)}
        />
      )}
      <Button
        label={t('common.call')}
        icon={Phone}
        variant="secondary"
        size={size}
        flex={2}
        onPress={() => openDialer(emergency.reporter.phone)}
      />
      <ConfirmationSheet
        isOpen={isClosing}
        onClose={() => setIsClosing(false)}
        onConfirm={form.handleSubmit(body => close.mutate({ path, body }))}
        title={t('emergencies.staff.close')}
        message={t('emergencies.staff.closeMessage')}
        confirmLabel={t('emergencies.staff.confirmClose')}
        isLoading={close.isPending}
      >
        <FormTextField
          control={form.control}
          name="note"
          label={t('emergencies.staff.closingNote')}
          multiline
        />
      </ConfirmationSheet>
    </Row>
  );
}
