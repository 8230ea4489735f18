// Writes an announcement to the riders of one line or all, above those sent earlier.
import { zodResolver } from '@hookform/resolvers/zod';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import type { Announcement } from '../../api';
import { useDateTimeFormatter } from '../../components/booking/useDateTimeFormatter';
import { LineScopeField } from '../../components/lines/LineScopeField';
import { UnsavedChangesSheet } from '../../components/shell/UnsavedChangesSheet';
import {
  AppText,
  Button,
  Card,
  ConfirmationSheet,
  FormTextField,
  ListRow,
  Notice,
  PaginatedList,
  Screen,
  SectionTitle,
  showToast,
  StatusPill,
} from '../../components/ui';
import {
  announcementSchema,
  type LineScope,
  MAX_ANNOUNCEMENT_LENGTH,
} from '../../helpers/lineNoticeSchemas';
import { joinDetails } from '../../helpers/text';
import { useAnnouncements, useSendAnnouncement } from '../../hooks/useAnnouncements';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { StaffScreenProps } from '../../navigation/parameters';
import { t } from '../../strings';
import { LineScopeLoader } from './management/LineScopeLoader';

export function AnnouncementScreen({ route }: StaffScreenProps<'Announcement'>) {
  return (
    <LineScopeLoader title={t('lines.announcements.title')} lineId={route.params?.lineId}>
      {scope => <AnnouncementComposer initialScope={scope} />}
    </LineScopeLoader>
  );
}

function AnnouncementComposer({ initialScope }: { initialScope: LineScope }) {
  const announcements = useAnnouncements(initialScope?.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const form = useForm({
    resolver: zodResolver(announcementSchema),
    defaultValues: { line: initialScope, text: '' },
  });
  const [scope, text] = useWatch({ control: form.control, name: ['line', 'text'] });
  const guard = useUnsavedChangesGuard(text.trim() !== '');
  const send = useSendAnnouncement({
    onSuccess: () => {
      setIsConfirming(false);
      form.reset({ line: scope, text: '' });
      showToast(t('lines.announcements.sent'));
    },
  });

  return (
    <Screen
      title={t('lines.announcements.title')}
      isScrollable={false}
      footer={
        <Button
          label={t('lines.announcements.send')}
          icon={Megaphone}
          onPress={form.handleSubmit(() => setIsConfirming(true))}
        />
      }
    >
      <PaginatedList
        query={announcements}
        getKey={announcement => announcement.id}
        renderItem={announcement => <AnnouncementCard announcement={announcement} />}
        empty={<Notice tone="neutral" icon={Megaphone} message={t('lines.announcements.empty')} />}
        header={
          <>
            <LineScopeField value={scope} onChange={line => form.setValue('line', line)} />
            <FormTextField
              control={form.control}
              name="text"
              label={t('lines.announcements.text')}
              placeholder={t('lines.announcements.placeholder')}
              hint={t('lines.announcements.length', {
                length: text.length,
                maxLength: MAX_ANNOUNCEMENT_LENGTH,
              })}
              multiline
            />
            <SectionTitle title={t('lines.announcements.previous')} />
          </>
        }
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon={Megaphone}
        title={t('lines.announcements.confirmTitle')}
        message={t('lines.announcements.confirmMessage', {
          scope: scope?.name ?? t('lines.scope.all'),
        })}
        confirmLabel={t('lines.announcements.confirm')}
        isLoading={send.isPending}
        onConfirm={() => send.mutate({ body: { lineId: scope?.id ?? null, text } })}
      >
        <Card>
          <AppText>{text}</AppText>
        </Card>
      </ConfirmationSheet>
      <UnsavedChangesSheet guard={guard} />
    </Screen>
  );
}

function AnnouncementCard({ announcement }: { announcement: Announcement }) {
  const formatDateTime = useDateTimeFormatter();
  const { lineName, senderName, createdAt, riderCount, text } = announcement;
  return (
    <Card gap="sm">
      <ListRow
        title={lineName ?? t('lines.scope.all')}
        subtitle={joinDetails(senderName, formatDateTime(createdAt))}
        trailing={
          <StatusPill label={t('common.riderCount', { count: riderCount })} tone="accent" />
        }
      />
      <AppText>{text}</AppText>
    </Card>
  );
}
