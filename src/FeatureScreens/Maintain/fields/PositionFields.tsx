import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {readPoint} from '../../../../core/venues/TypedPoint';
import {
  pointOf,
  positionAt,
  type TypedPosition,
  type VenueValues,
} from '../../../../features/maintain/forms/VenueForm';
import useBusy from '../../../Hooks/useBusy';
import type {SchemaForm} from '../../../Hooks/useSchemaForm';
import useToast from '../../../Hooks/useToast';
import {useServices} from '../../../Providers/ServicesProvider';
import Button from '../../../UIElements/Button';
import FieldRow from '../../../UIElements/FieldRow';
import {sameFields} from '../editor/SameFields';
import DatumField from './DatumField';
import EditorField from './EditorField';
import FieldGroup from './FieldGroup';
import PinSheet from './PinSheet';

const AXES = ['lat', 'lon'] as const;

interface PositionFieldsProps {
  form: SchemaForm<VenueValues>;
  venueId: string | undefined;
}

const PositionFields = ({form, venueId}: PositionFieldsProps) => {
  const {t} = useTranslation();
  const toast = useToast();
  const services = useServices();
  const [pinning, setPinning] = useState(false);
  const {position} = form.values;
  const [lat, lon, datum] = position;

  const setPosition = (next: TypedPosition): void => {
    form.setFieldValue('position', next);
  };

  const [locating, handleLocate] = useBusy(async () => {
    const result = await services.position.locate();
    if (result.status === 'found') {
      setPosition(positionAt(result.point));
    } else {
      toast.show('danger', t(`maintain.position.${result.status}`));
    }
  });

  /** Shares a pair out between the two fields. */
  const split = (text: string): void => {
    const pair = readPoint(text);
    if (pair) {
      setPosition(positionAt(pair, datum));
    }
  };

  // A pair that comes key by key is not whole until its field is left.
  const handleType = (at: number, text: string): void => {
    form.setFieldValue(`position[${at}]`, text);
    if (Math.abs(text.length - position[at].length) > 1) {
      split(text);
    }
  };

  return (
    <FieldGroup icon="map-marker-outline" title={t('maintain.fields.position')}>
      <View style={styles.sources}>
        <Button
          small
          look="soft"
          icon="map-outline"
          label={t('maintain.position.pin')}
          onPress={() => setPinning(true)}
          style={styles.source}
        />
        <Button
          small
          look="soft"
          icon="crosshairs-gps"
          label={t('maintain.position.here')}
          busy={locating}
          onPress={handleLocate}
          style={styles.source}
        />
      </View>
      <FieldRow>
        {AXES.map((axis, at) => (
          <EditorField
            key={axis}
            label={t(`maintain.position.${axis}`)}
            placeholder={at ? undefined : t('maintain.position.paste')}
            keyboardType="numbers-and-punctuation"
            value={position[at]}
            error={form.errorAt(axis)}
            onChangeText={text => handleType(at, text)}
            onBlur={() => split(position[at])}
          />
        ))}
      </FieldRow>
      <DatumField
        value={datum}
        onChange={chosen => setPosition([lat, lon, chosen])}
      />
      {pinning && (
        <PinSheet
          start={pointOf(position)}
          venueId={venueId}
          onPick={point => setPosition(positionAt(point))}
          onClose={() => setPinning(false)}
        />
      )}
    </FieldGroup>
  );
};

const styles = StyleSheet.create({
  sources: {flexDirection: 'row', flexWrap: 'wrap', gap: 10},
  source: {flexGrow: 1, flexBasis: 130},
});

export default memo(PositionFields, sameFields('position', ...AXES));
