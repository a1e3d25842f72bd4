import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../../styles/Theme';
import IconTile from '../../../UIElements/IconTile';
import Label from '../../../UIElements/Label';
import Sheet from '../../../UIElements/Sheet';

const TOPICS = [
  {topic: 'phone', icon: 'cellphone-lock'},
  {topic: 'server', icon: 'account-outline'},
  {topic: 'map', icon: 'map-outline'},
  {topic: 'portals', icon: 'web'},
] as const;

interface PrivacySheetProps {
  onClose: () => void;
}

const PrivacySheet = ({onClose}: PrivacySheetProps) => {
  const {t} = useTranslation();
  return (
    <Sheet title={t('me.privacy.title')} onClose={onClose}>
      {TOPICS.map(({topic, icon}) => (
        <View key={topic} accessible tabIndex={0} style={styles.row}>
          <IconTile icon={icon} size={38} />
          <View style={styles.texts}>
            <Label variant="cardTitle">{t(`me.privacy.${topic}`)}</Label>
            <Label muted>{t(`me.privacy.${topic}Line`)}</Label>
          </View>
        </View>
      ))}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACE.between},
  texts: {flex: 1, gap: 2},
});

export default PrivacySheet;
