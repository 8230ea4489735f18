// The gateway's hosted page in the web view. Links of other apps go to the operating system.
import { useState } from 'react';
import { View } from 'react-native';

import type { CheckoutPayment } from '../../api';
import { useDevice } from '../../context/DeviceContext';
import { classifyGatewayUrl } from '../../helpers/gatewayNavigation';
import { t } from '../../strings';
import { createThemedStyles, ErrorState, showToast, Spinner } from '../ui';

interface GatewayPageProps {
  payment: CheckoutPayment;
  /** Called when the gateway sends the payer back, whatever the result. */
  onReturn: () => void;
}

export function GatewayPage({ payment, onReturn }: GatewayPageProps) {
  const styles = useStyles();
  const { WebView, links } = useDevice();
  const [loadState, setLoadState] = useState<'loading' | 'loaded' | 'failed'>('loading');

  function shouldLoadUrl(url: string): boolean {
    const target = classifyGatewayUrl(url, payment.returnUrl);
    if (target === 'return') {
      onReturn();
    } else if (target === 'external') {
      links.openUrl(url).catch(() => showToast(t('payments.checkout.bankAppMissing'), 'danger'));
    }
    return target === 'page';
  }

  if (loadState === 'failed') {
    return (
      <ErrorState
        message={t('payments.checkout.pageError')}
        onRetry={() => setLoadState('loading')}
      />
    );
  }
  return (
    <View style={styles.page}>
      <WebView
        url={payment.gatewayUrl}
        shouldLoadUrl={shouldLoadUrl}
        onLoadEnd={() => setLoadState(state => (state === 'failed' ? state : 'loaded'))}
        onError={() => setLoadState('failed')}
      />
      {loadState === 'loading' && (
        <View style={styles.cover}>
          <Spinner size="large" />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  page: { flex: 1 },
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.page,
  },
}));
