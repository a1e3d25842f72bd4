import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import type {User} from '../../../../core/accounts/User';
import useTheme from '../../../Hooks/useTheme';
import {SPACE} from '../../../styles/Theme';
import Card from '../../../UIElements/Card';
import Icon from '../../../UIElements/Icon';
import IconTile from '../../../UIElements/IconTile';
import Label from '../../../UIElements/Label';
import RoundButton from '../../../UIElements/RoundButton';
import NameSheet from './NameSheet';

interface ProfileCardProps {
  user: User;
}

const ProfileCard = ({user}: ProfileCardProps) => {
  const {t} = useTranslation();
  const {accent} = useTheme();
  const [renaming, setRenaming] = useState(false);
  return (
    <Card>
      <View style={styles.row}>
        <IconTile
          icon={user.role === 'maintainer' ? 'shield-account' : 'account-music'}
          size={56}
        />
        <View style={styles.texts}>
          <Label variant="eyebrow" color={accent.text}>
            {t(`me.roles.${user.role}`)}
          </Label>
          <Label variant="barTitle">{user.displayName}</Label>
        </View>
        <RoundButton
          icon="pencil-outline"
          label={t('me.rename')}
          onPress={() => setRenaming(true)}
        />
      </View>
      <Divider bold />
      <View style={styles.address}>
        <Icon name="email-outline" size={18} />
        <Label variant="meta" muted style={styles.texts}>
          {user.authId}
        </Label>
      </View>
      {renaming && (
        <NameSheet name={user.displayName} onClose={() => setRenaming(false)} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACE.between},
  address: {flexDirection: 'row', gap: 8},
  texts: {flex: 1, minWidth: 0},
});

export default ProfileCard;
