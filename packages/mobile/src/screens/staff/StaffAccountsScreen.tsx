// The operations team: adding a member, and deactivating or reactivating one.
import { zodResolver } from '@hookform/resolvers/zod';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import type { StaffAccount } from '../../api';
import { WorkAccountFields } from '../../components/fleet/WorkAccountFields';
import {
  Avatar,
  Button,
  Card,
  ConfirmationSheet,
  ListRow,
  Notice,
  PaginatedList,
  Screen,
  Sheet,
  showToast,
  StatusPill,
} from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { workAccountSchema } from '../../helpers/fleetSchemas';
import { formatPhone, joinDetails } from '../../helpers/text';
import {
  useCreateStaffAccount,
  useSetStaffAccountActive,
  useStaffAccounts,
} from '../../hooks/useStaffAccounts';
import { showFormError } from '../../services/errorMessages';
import { ERROR_TEXTS, t } from '../../strings';

export function StaffAccountsScreen() {
  const { user } = useSession();
  const accounts = useStaffAccounts();
  const [selectedAccount, setSelectedAccount] = useState<StaffAccount | null>(null);
  const activeAccounts = accounts.data?.pages[0]?.results.filter(account => account.isActive);

  return (
    <Screen title={t('fleet.staff.title')} isScrollable={false} footer={<AddMemberButton />}>
      <PaginatedList
        query={accounts}
        getKey={account => account.id}
        header={<Notice icon={ShieldCheck} message={t('fleet.staff.description')} />}
        empty={null}
        renderItem={account => (
          <Card onPress={() => setSelectedAccount(account)}>
            <ListRow
              leading={<Avatar name={account.fullName} />}
              title={joinDetails(account.fullName, account.id === user.id && t('fleet.staff.you'))}
              subtitle={formatPhone(account.phone)}
              trailing={
                !account.isActive && <StatusPill label={t('fleet.staff.inactive')} tone="danger" />
              }
              hasChevron
            />
          </Card>
        )}
      />
      {selectedAccount && (
        <ActivationSheet
          account={selectedAccount}
          isOwnAccount={selectedAccount.id === user.id}
          isLastActive={selectedAccount.isActive && activeAccounts?.length === 1}
          onClose={() => setSelectedAccount(null)}
        />
      )}
    </Screen>
  );
}

/** The form lives outside the sheet, so that closing the sheet keeps what was typed. */
function AddMemberButton() {
  const [isOpen, setIsOpen] = useState(false);
  const form = useForm({
    resolver: zodResolver(workAccountSchema),
    defaultValues: { fullName: '', phone: '' },
  });
  const create = useCreateStaffAccount({
    onSuccess: () => {
      setIsOpen(false);
      form.reset();
      showToast(t('fleet.staff.created'));
    },
    onError: error => showFormError(form, error),
  });
  return (
    <>
      <Button label={t('fleet.staff.add')} icon={UserPlus} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('fleet.staff.add')}>
        <WorkAccountFields control={form.control} />
        <Button
          label={t('fleet.staff.create')}
          isLoading={create.isPending}
          onPress={form.handleSubmit(body => create.mutate({ body }))}
        />
      </Sheet>
    </>
  );
}

interface ActivationSheetProps {
  account: StaffAccount;
  isOwnAccount: boolean;
  isLastActive: boolean;
  onClose: () => void;
}

function ActivationSheet({ account, isOwnAccount, isLastActive, onClose }: ActivationSheetProps) {
  const setActive = useSetStaffAccountActive({ onSuccess: onClose });
  const { id: userId, fullName: name, isActive } = account;
  const deactivationMessage = t(
    isOwnAccount ? 'fleet.staff.ownDeactivation' : 'fleet.staff.activation.message',
  );
  return (
    <ConfirmationSheet
      isOpen
      onClose={onClose}
      title={t(`fleet.staff.activation.${isActive ? 'title' : 'activateTitle'}`, { name })}
      message={isActive ? deactivationMessage : t('fleet.staff.description')}
      confirmLabel={t(`fleet.staff.activation.${isActive ? 'deactivate' : 'activate'}`)}
      isDestructive={isActive}
      isLoading={setActive.isPending}
      isConfirmDisabled={isLastActive}
      error={isLastActive ? ERROR_TEXTS.last_staff_account : null}
      onConfirm={() => setActive.mutate({ path: { userId }, body: { isActive: !isActive } })}
    />
  );
}
