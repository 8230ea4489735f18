// A long list mounts only the rows near its viewport.
import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { AppText, PaginatedList } from '../../src/components/ui';
import { useNotifications } from '../../src/hooks/useNotifications';
import { buildNotification } from '../support/notifications';
import { advanceTime, renderWithProviders } from '../support/renderApp';

const ROW_COUNT = 1000;
const ROW_HEIGHT = 80;
const VIEWPORT = { x: 0, y: 0, width: 390, height: 700 };

function List() {
  return (
    <PaginatedList
      query={useNotifications()}
      getKey={row => row.id}
      renderItem={row => <AppText>{`row ${row.id}`}</AppText>}
      empty={null}
    />
  );
}

/** Reports the measurements from which the list computes its window. */
async function measureList() {
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: VIEWPORT } });
  fireEvent(scrollView, 'contentSizeChange', VIEWPORT.width, ROW_COUNT * ROW_HEIGHT);
  screen.getAllByText(/^row /).forEach((row, index) => {
    const layout = { ...VIEWPORT, y: index * ROW_HEIGHT, height: ROW_HEIGHT };
    fireEvent(row, 'layout', { nativeEvent: { layout } });
  });
  for (let batchIndex = 0; batchIndex < 30; batchIndex += 1) {
    await advanceTime(100);
  }
}

test('a list of 1,000 rows fills its viewport and mounts at most 120 rows', async () => {
  const results = Array.from({ length: ROW_COUNT }, (_, id) => buildNotification({ id }));
  await renderWithProviders(<List />, {
    routes: { 'GET /notifications': { results, nextOffset: null } },
  });
  await screen.findByText('row 0');

  await measureList();

  const mountedRowCount = screen.getAllByText(/^row /).length;
  expect(mountedRowCount).toBeGreaterThan((2 * VIEWPORT.height) / ROW_HEIGHT);
  expect(mountedRowCount).toBeLessThanOrEqual(120);
});
