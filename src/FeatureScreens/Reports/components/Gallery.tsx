import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Thumbnail from '../../../UIElements/reports/Thumbnail';
import Tappable from '../../../UIElements/Tappable';
import ImageViewer from './ImageViewer';
import PictureRow from './PictureRow';

interface GalleryProps {
  imageKeys: string[];
}

/** A report's thumbnails, each of which opens large. */
const Gallery = ({imageKeys}: GalleryProps) => {
  const {t} = useTranslation();
  const [shown, setShown] = useState<number | null>(null);
  const total = imageKeys.length;
  return (
    total > 0 && (
      <>
        <PictureRow
          pictures={imageKeys.map((imageKey, index) => {
            const label = t('reports.picture', {number: index + 1, total});
            return (
              <Tappable
                key={imageKey}
                aria-label={label}
                onPress={() => setShown(index)}>
                <Thumbnail imageKey={imageKey} label={label} width="100%" />
              </Tappable>
            );
          })}
        />
        {shown !== null && (
          <ImageViewer
            imageKeys={imageKeys}
            index={shown}
            onShow={setShown}
            onClose={() => setShown(null)}
          />
        )}
      </>
    )
  );
};

export default Gallery;
