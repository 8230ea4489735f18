// Attaches one photo from the camera or the library to the rating form.
import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';

import { useDevice } from '../../context/DeviceContext';
import { MAX_PHOTO_BYTES, MAX_PHOTO_SIDE_PIXELS } from '../../helpers/ratingSchema';
import type { Photo } from '../../services/device';
import { ERROR_TEXTS, t } from '../../strings';
import { radius } from '../../theme';
import { Button, Field, IconButton, ListCard, ListRow, Row } from '../ui';

interface PhotoFieldProps {
  value: Photo | null;
  onChange: (photo: Photo | null) => void;
  error?: string;
}

export function PhotoField({ value, onChange, error }: PhotoFieldProps) {
  const photoAdapter = useDevice().photo;
  const [pickerError, setPickerError] = useState<string | null>(null);

  async function pickPhoto(source: 'camera' | 'library'): Promise<void> {
    setPickerError(null);
    const result = await photoAdapter.pickPhoto({ source, maxSidePixels: MAX_PHOTO_SIDE_PIXELS });
    if (result.status === 'cancelled') return;
    if (result.status !== 'picked') setPickerError(t(`ratings.photo.${result.status}`));
    else if (result.sizeBytes > MAX_PHOTO_BYTES) setPickerError(ERROR_TEXTS.photo_too_large);
    else onChange(result.photo);
  }

  return (
    <Field label={t('ratings.photo.label')} error={pickerError ?? error}>
      {value ? (
        <ListCard>
          <ListRow
            leading={<Image source={{ uri: value.uri }} style={styles.preview} />}
            title={t('ratings.photo.attached')}
            trailing={
              <IconButton
                icon={Trash}
                color="danger"
                label={t('ratings.photo.remove')}
                onPress={() => onChange(null)}
              />
            }
          />
        </ListCard>
      ) : (
        <Row gap="sm">
          <Button
            label={t('ratings.photo.camera')}
            icon={Camera}
            variant="secondary"
            flex={1}
            onPress={() => pickPhoto('camera')}
          />
          <Button
            label={t('ratings.photo.library')}
            icon={ImageIcon}
            variant="secondary"
            flex={1}
            onPress={() => pickPhoto('library')}
          />
        </Row>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  preview: { width: 64, height: 64, borderRadius: radius.md },
});
