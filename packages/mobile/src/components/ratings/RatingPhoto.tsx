// A rating's photo: a thumbnail that opens the full size in a sheet.
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { Image } from 'react-native';

import { useRatingPhoto } from '../../hooks/useRatings';
import { t } from '../../strings';
import { radius } from '../../theme';
import { AppText, Column, createThemedStyles, Icon, Sheet, Spinner, Touchable } from '../ui';

function PhotoFrame({ ratingId, isThumbnail }: { ratingId: number; isThumbnail: boolean }) {
  const styles = useStyles();
  const { uri, isFailed } = useRatingPhoto(ratingId, isThumbnail);
  return (
    <Column
      align="center"
      justify="center"
      style={[styles.frame, isThumbnail ? styles.thumbnail : styles.fullSize]}
    >
      {!uri && (isFailed ? <Icon icon={ImageOff} color="textSecondary" /> : <Spinner />)}
      {isFailed && !isThumbnail && (
        <AppText color="textSecondary">{t('ratings.photo.loadFailed')}</AppText>
      )}
      {!!uri && (
        <Image
          source={{ uri }}
          aria-label={t('ratings.photo.attached')}
          resizeMode={isThumbnail ? 'cover' : 'contain'}
          style={styles.image}
        />
      )}
    </Column>
  );
}

export function RatingPhoto({ ratingId }: { ratingId: number }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={t('ratings.photo.open')} onPress={() => setIsOpen(true)}>
        <PhotoFrame ratingId={ratingId} isThumbnail />
      </Touchable>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('ratings.photo.attached')}>
        <PhotoFrame ratingId={ratingId} isThumbnail={false} />
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { overflow: 'hidden', borderRadius: radius.md, backgroundColor: colors.surface },
  thumbnail: { width: 72, height: 72 },
  fullSize: { aspectRatio: 1 },
  image: { width: '100%', height: '100%' },
}));
