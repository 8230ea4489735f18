// Home's empty state, and the three steps that lead to a seat.
import Armchair from 'lucide-react-native/icons/armchair';
import Navigation from 'lucide-react-native/icons/navigation';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';

import { t } from '../../strings';
import {
  AppText,
  Button,
  Card,
  Column,
  Illustration,
  ListCard,
  ListRow,
  SectionTitle,
} from '../ui';

const STEPS = [
  ['request', Armchair],
  ['pay', Wallet],
  ['ride', Navigation],
] as const;

interface NoSubscriptionCardProps {
  hasRiddenBefore: boolean;
  onNewRequest: () => void;
}

export function NoSubscriptionCard({ hasRiddenBefore, onNewRequest }: NoSubscriptionCardProps) {
  return (
    <Card gap="lg">
      <Column gap="xs" align="center">
        <Illustration name="seat" width={168} />
        <AppText role="heading" variant="title" isCentered>
          {t(hasRiddenBefore ? 'home.empty.returningTitle' : 'home.empty.title')}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {t('home.empty.message')}
        </AppText>
      </Column>
      <Button label={t('home.actions.newRequest')} icon={Plus} onPress={onNewRequest} />
    </Card>
  );
}

export function HowItWorks() {
  return (
    <>
      <SectionTitle title={t('home.steps.title')} />
      <ListCard>
        {STEPS.map(([step, icon]) => (
          <ListRow
            key={step}
            icon={icon}
            tone="accent"
            title={t(`home.steps.${step}.title`)}
            subtitle={t(`home.steps.${step}.message`)}
          />
        ))}
      </ListCard>
    </>
  );
}
