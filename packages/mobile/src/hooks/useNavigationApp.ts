// Opens a point in a navigation app, and says so when the phone has none.
import { useDevice } from '../context/DeviceContext';
import type { GeoPoint } from '../helpers/geometry';
import { showToast } from '../services/toast';
import { t } from '../strings';

export function useNavigationApp(): (point: GeoPoint) => void {
  const { links } = useDevice();
  return point => {
    links
      .openNavigation(point)
      .catch(() => showToast(t('driver.actions.navigationFailed'), 'danger'));
  };
}
