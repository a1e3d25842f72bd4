import {memo, useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Image, View} from 'react-native';
import {message} from '../../../../core/messages/Message';
import {
  IMAGE_BYTES,
  IMAGE_EDGE,
  IMAGE_MEGABYTES,
  MAX_IMAGES,
} from '../../../../core/reports/ReportSchema';
import type {LocalFile} from '../../../../services/LocalFile';
import useForeground from '../../../Hooks/useForeground';
import useTheme from '../../../Hooks/useTheme';
import useToast from '../../../Hooks/useToast';
import {useServices} from '../../../Providers/ServicesProvider';
import {RADIUS, SPACE} from '../../../styles/Theme';
import {themedStyles} from '../../../styles/ThemedStyles';
import Banner from '../../../UIElements/Banner';
import FieldFrame from '../../../UIElements/FieldFrame';
import Icon from '../../../UIElements/Icon';
import RoundButton from '../../../UIElements/RoundButton';
import Tappable from '../../../UIElements/Tappable';
import type {ReportForm} from '../useReportForm';
import PictureRow from './PictureRow';

interface PictureFieldProps {
  images: LocalFile[];
  /** Until the chosen pictures are resized. A report sent now would lack them. */
  picking: boolean;
  onPicking: (picking: boolean) => void;
  onEdit: ReportForm['edit'];
}

const PictureField = ({
  images,
  picking,
  onPicking,
  onEdit,
}: PictureFieldProps) => {
  const {t} = useTranslation();
  const {accent, white} = useTheme();
  const styles = useStyles();
  const toast = useToast();
  const {imagePicking, photoLibrary, links} = useServices();
  const [denied, setDenied] = useState(false);
  const total = images.length;

  const checkAccess = useCallback(() => {
    photoLibrary.isDenied().then(setDenied);
  }, [photoLibrary]);
  useEffect(checkAccess, [checkAccess]);
  useForeground(checkAccess);

  const handleAdd = async (): Promise<void> => {
    onPicking(true);
    const pick = await imagePicking.pick({
      limit: MAX_IMAGES - total,
      longEdge: IMAGE_EDGE,
    });
    onPicking(false);
    setDenied(pick.status === 'denied');
    if (pick.status === 'failed') {
      toast.show('danger', t('reports.form.pickFailed'));
    } else if (pick.status === 'picked') {
      const light = pick.images.filter(({size}) => (size ?? 0) <= IMAGE_BYTES);
      if (light.length < pick.images.length) {
        const max = IMAGE_MEGABYTES;
        toast.show('danger', message('reports.imageTooHeavy', {max}));
      }
      onEdit(draft => ({images: [...draft.images, ...light]}));
    }
  };

  const pictures = images.map(({uri}, index) => (
    <View key={uri}>
      <Image
        source={{uri}}
        accessible
        accessibilityLabel={t('reports.picture', {number: index + 1, total})}
        style={styles.square}
      />
      <Tappable
        aria-label={t('reports.form.removePicture', {number: index + 1})}
        onPress={() =>
          onEdit(draft => ({
            images: draft.images.filter((_, at) => at !== index),
          }))
        }
        style={styles.remove}>
        <View style={styles.cross}>
          <Icon name="close" size={16} color={white} />
        </View>
      </Tappable>
    </View>
  ));

  const adder = (
    <Tappable
      aria-label={t('reports.form.addPictures')}
      disabled={denied || picking}
      onPress={handleAdd}
      style={[styles.square, styles.add]}>
      {picking ? (
        <ActivityIndicator aria-hidden color={accent.text} />
      ) : (
        <Icon name="image-plus" size={26} color={accent.text} />
      )}
    </Tappable>
  );

  return (
    <FieldFrame
      label={t('reports.form.pictures')}
      aside={t('reports.form.counter', {used: total, max: MAX_IMAGES})}>
      <PictureRow pictures={[...pictures, adder]} />
      {denied && (
        <Banner tone="warning" text={t('reports.form.photosDenied')}>
          <RoundButton
            look="bare"
            icon="cog-outline"
            label={t('common.openSettings')}
            onPress={links.openSettings}
          />
        </Banner>
      )}
    </FieldFrame>
  );
};

const useStyles = themedStyles(theme => ({
  square: {width: '100%', aspectRatio: 1, borderRadius: RADIUS.tile},
  add: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.accent.fill,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: theme.accent.solid,
  },
  remove: {
    position: 'absolute',
    right: 0,
    width: SPACE.touch,
    height: SPACE.touch,
    alignItems: 'flex-end',
    padding: 4,
  },
  cross: {padding: 4, borderRadius: 12, backgroundColor: theme.scrim},
}));

export default memo(PictureField);
