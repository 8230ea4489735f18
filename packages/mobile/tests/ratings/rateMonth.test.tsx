// The rating form and its photo upload.
import './phoneFormData';

import { fireEvent, screen } from '@testing-library/react-native';

import { MAX_PHOTO_BYTES } from '../../src/helpers/ratingSchema';
import { RateMonthScreen } from '../../src/screens/rider/RateMonthScreen';
import { ERROR_TEXTS } from '../../src/strings';
import { pressButton } from '../support/actions';
import { ErrorResponse } from '../support/fakeServer';
import { renderWithProviders } from '../support/renderApp';

const RATING_ROUTE = 'POST /subscriptions/5/rating';
const PHOTO = { uri: 'file:///cache/photo.jpg', name: 'photo.jpg', type: 'image/jpeg' };

async function renderFilledForm({ response = {}, sizeBytes = 1000 } = {}) {
  const { adapters, server } = await renderWithProviders(
    <RateMonthScreen route={{ params: { subscriptionId: 5 } }} />,
    {
      routes: {
        'GET /subscriptions/5/rating': { lineName: 'المنصور', driverName: 'حيدر', isRated: false },
        [RATING_ROUTE]: response,
      },
    },
  );
  adapters.photo.pickPhoto.mockResolvedValue({ status: 'picked', photo: PHOTO, sizeBytes });
  adapters.photo.appendToFormData.mockImplementation((formData, name, photo) =>
    formData.append(name, photo),
  );
  (await screen.findAllByRole('radio', { name: '4 من 5' })).forEach(star => fireEvent.press(star));
  fireEvent.changeText(screen.getByLabelText('تعليق (اختياري)'), 'جيد');
  await pressButton('المعرض');
  return { adapters, server };
}

test("uploads the photo as a file part in the phone's shape", async () => {
  const { server } = await renderFilledForm();

  await pressButton('إرسال التقييم');

  expect(server.listRequests(RATING_ROUTE)[0].body.getParts()).toMatchObject([
    { fieldName: 'punctuality', string: '4' },
    { fieldName: 'conduct', string: '4' },
    { fieldName: 'cleanliness', string: '4' },
    { fieldName: 'comment', string: 'جيد' },
    { fieldName: 'photo', uri: PHOTO.uri, headers: { 'content-type': 'image/jpeg' } },
  ]);
});

test('asks the picker for at most 1600 pixels', async () => {
  const { adapters } = await renderFilledForm();

  expect(adapters.photo.pickPhoto).toHaveBeenCalledWith({ source: 'library', maxSidePixels: 1600 });
});

test('keeps the form and names the cause when the server refuses the photo', async () => {
  await renderFilledForm({ response: new ErrorResponse(400, 'photo_invalid', 'photo') });

  await pressButton('إرسال التقييم');

  expect(screen.getByText(ERROR_TEXTS.photo_invalid)).toBeTruthy();
  expect(screen.getByDisplayValue('جيد')).toBeTruthy();
  expect(screen.getAllByRole('radio', { checked: true })).toHaveLength(3);
});

test('refuses a photo over 5 MB before uploading it', async () => {
  await renderFilledForm({ sizeBytes: MAX_PHOTO_BYTES + 1 });

  expect(screen.getByText(ERROR_TEXTS.photo_too_large)).toBeTruthy();
});
