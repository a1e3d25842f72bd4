import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  STREET_ZOOM,
  WIDE_VIEW,
  type Camera,
} from '../../../../core/venues/Camera';
import {nearestVenues} from '../../../../core/venues/Nearest';
import type {Point} from '../../../../core/venues/Venue';
import {selectVenues} from '../../../../features/catalogue/CatalogueSelectors';
import {selectOrigin} from '../../../../features/venues/OriginSlice';
import {useAppSelector} from '../../../../redux/hooks';
import type {MapPin} from '../../../styles/MapPins';
import {RADIUS} from '../../../styles/Theme';
import Button from '../../../UIElements/Button';
import Label from '../../../UIElements/Label';
import PinMapContainer from '../../../UIElements/PinMapContainer';
import Sheet from '../../../UIElements/Sheet';

interface PinSheetProps {
  start: Point | null;
  /** The venue being moved, which is not among its own neighbours. */
  venueId: string | undefined;
  onPick: (point: Point) => void;
  onClose: () => void;
}

/** A map to drop a venue's pin on, among the venues already listed there. */
const PinSheet = ({start, venueId, onPick, onClose}: PinSheetProps) => {
  const {t} = useTranslation();
  const venues = useAppSelector(selectVenues);
  const origin = useAppSelector(selectOrigin);
  const [camera] = useState((): Camera => {
    const from = start ?? origin;
    return from ? {lat: from.lat, lon: from.lon, zoom: STREET_ZOOM} : WIDE_VIEW;
  });
  const [centre, setCentre] = useState<Point>(camera);
  const [point, setPoint] = useState(start);

  const pins = useMemo((): MapPin[] => {
    const neighbours = nearestVenues(venues, centre, [])
      .filter(({venue}) => venue.id !== venueId)
      .map(({venue: {id, name, lat, lon}}): MapPin => ({
        id,
        name,
        lat,
        lon,
        kind: 'place',
      }));
    return point
      ? [...neighbours, {...point, id: 'pin', kind: 'venue', selected: true}]
      : neighbours;
  }, [centre, point, venueId, venues]);

  const handleDone = (): void => {
    if (point) {
      onPick(point);
    }
    onClose();
  };

  return (
    <Sheet
      tall
      title={t('maintain.position.pin')}
      onClose={onClose}
      footer={
        <Button
          icon="map-marker-check-outline"
          label={t('maintain.position.usePin')}
          disabled={!point}
          onPress={handleDone}
        />
      }>
      <Label muted>{t('maintain.position.pinLine')}</Label>
      <PinMapContainer
        camera={camera}
        pins={pins}
        onMove={moved => setCentre(moved)}
        onPress={pressed => setPoint(pressed)}
        style={styles.map}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({map: {borderRadius: RADIUS.card}});

export default PinSheet;
