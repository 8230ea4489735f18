// Creates, copies, sends and revokes the trip's tracking link.

import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Link from 'lucide-react-native/icons/link';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Share2 from 'lucide-react-native/icons/share-2';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';

import type { ShareLink } from '../../../api';
import {
  AppText,
  Button,
  Card,
  CardSkeleton,
  Column,
  ConfirmationSheet,
  IconButton,
  IconTile,
  QueryState,
  Row,
  Sheet,
  StatusPill,
} from '../../../components/ui';
import { useDevice } from '../../../context/DeviceContext';
import { isolateLeftToRight } from '../../../helpers/text';
import { useShareLink } from '../../../hooks/useShareLink';
import { showToast } from '../../../services/toast';
import { t } from '../../../strings';

const PRIVACY_FACTS = [
  { icon: Eye, text: t('share.visible') },
  { icon: EyeOff, text: t('share.hidden') },
  { icon: Timer, text: t('share.expiry') },
];

interface ActiveLinkProps {
  url: string;
  onSend: () => Promise<void>;
  onRevoke: () => void;
}

function ActiveLink({ url, onSend, onRevoke }: ActiveLinkProps) {
  const { clipboard } = useDevice();

  function copyLink(): void {
    clipboard.copyText(url);
    showToast(t('share.copied'));
  }

  return (
    <>
      <Card>
        <Row>
          <Column flex={1} gap="sm">
            <StatusPill label={t('share.active')} tone="success" icon={Link} />
            <AppText variant="caption" numberOfLines={1} ellipsizeMode="middle">
              {isolateLeftToRight(url.replace(/^https?:\/\//, ''))}
            </AppText>
          </Column>
          <IconButton icon={Copy} label={t('share.copy')} onPress={copyLink} />
        </Row>
      </Card>
      <Column gap="sm">
        <Button label={t('share.send')} icon={Share2} onPress={onSend} />
        <Button
          label={t('share.revoke')}
          icon={Link2Off}
          variant="dangerTinted"
          onPress={onRevoke}
        />
      </Column>
    </>
  );
}

function ShareContent({ tripId }: { tripId: number }) {
  const { query, creation, revocation } = useShareLink(tripId);
  const { share } = useDevice();
  const [isConfirming, setIsConfirming] = useState(false);

  function sendLink({ url }: ShareLink): Promise<void> {
    return share
      .shareLink({ message: t('share.invitation'), url })
      .catch(() => showToast(t('share.sendFailed'), 'danger'));
  }

  function revokeLink(): void {
    revocation.mutate(
      { path: { tripId } },
      { onSuccess: () => showToast(t('share.revoked')), onSettled: () => setIsConfirming(false) },
    );
  }

  return (
    <>
      <QueryState query={query} skeleton={<CardSkeleton height={200} />}>
        {({ link }) =>
          link ? (
            <ActiveLink
              url={link.url}
              onSend={() => sendLink(link)}
              onRevoke={() => setIsConfirming(true)}
            />
          ) : (
            <>
              <Column>
                {PRIVACY_FACTS.map(({ icon, text }) => (
                  <Row key={text}>
                    <IconTile icon={icon} tone="accent" size={36} />
                    <AppText variant="caption">{text}</AppText>
                  </Row>
                ))}
              </Column>
              <Button
                label={t('share.create')}
                icon={Share2}
                isLoading={creation.isPending}
                onPress={() =>
                  creation.mutate(
                    { path: { tripId } },
                    { onSuccess: newLink => void sendLink(newLink) },
                  )
                }
              />
            </>
          )
        }
      </QueryState>
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon={Link2Off}
        title={t('share.revokeTitle')}
        message={t('share.revokeMessage')}
        confirmLabel={t('share.revokeConfirm')}
        isDestructive
        isLoading={revocation.isPending}
        onConfirm={revokeLink}
      />
    </>
  );
}

interface ShareSheetProps {
  tripId: number;
  isOpen: boolean;
  onClose: () => void;
}

export function ShareSheet({ tripId, isOpen, onClose }: ShareSheetProps) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('share.title')} message={t('share.message')}>
      <ShareContent tripId={tripId} />
    </Sheet>
  );
}
