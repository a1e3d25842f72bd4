import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {selectLapsed} from '../../../../features/session/LastUserSlice';
import {useAppSelector} from '../../../../redux/hooks';
import {SPACE} from '../../../styles/Theme';
import Button from '../../../UIElements/Button';
import Card from '../../../UIElements/Card';
import IconTile from '../../../UIElements/IconTile';
import Label from '../../../UIElements/Label';

const GuestCard = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const lapsed = useAppSelector(selectLapsed);
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconTile icon="account-outline" size={56} />
        <View style={styles.texts}>
          <Label variant="barTitle">{t('me.guestTitle')}</Label>
          <Label variant="meta" muted>
            {t(lapsed ? 'signIn.lapsed' : 'me.guestLine')}
          </Label>
        </View>
      </View>
      <Button
        label={t('signIn.title')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: SPACE.card},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACE.between},
  texts: {flex: 1, gap: 2},
});

export default GuestCard;
