import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {RADIUS, SPACE} from '../styles/Theme';
import {themedStyles} from '../styles/ThemedStyles';
import Entering from './Entering';
import Label from './Label';
import RoundButton from './RoundButton';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Full height, for children that bring their own scrolling list. */
  tall?: boolean;
  /** Buttons pinned at the foot. */
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * A modal sheet, shown for as long as it is mounted. It stands aside while a link
 * or sign-in covers its screen: iOS would leave it on top, and Android would lose it.
 */
const Sheet = ({title, onClose, tall, footer, children}: SheetProps) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  const focused = useIsFocused();
  return (
    <Modal
      visible={focused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, {paddingTop: top + SPACE.section}]}>
        <View
          aria-hidden
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Entering
          style={[
            styles.sheet,
            tall && styles.tall,
            {paddingBottom: Math.max(bottom, SPACE.card)},
          ]}>
          <View style={styles.heading}>
            <Label
              variant="sheetTitle"
              role="heading"
              numberOfLines={3}
              style={styles.tall}>
              {title}
            </Label>
            <RoundButton
              icon="close"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
          {tall ? (
            <View style={[styles.tall, styles.body]}>{children}</View>
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.body}>
              {children}
            </ScrollView>
          )}
          {!!footer && <View style={styles.footer}>{footer}</View>}
        </Entering>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const useStyles = themedStyles(theme => ({
  scrim: {flex: 1, justifyContent: 'flex-end', backgroundColor: theme.scrim},
  sheet: {
    flexShrink: 1,
    backgroundColor: theme.sheet,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: theme.border,
  },
  tall: {flex: 1},
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.between,
    padding: SPACE.gutter,
    paddingBottom: SPACE.between,
  },
  body: {gap: SPACE.card, paddingHorizontal: SPACE.gutter, paddingBottom: 4},
  footer: {gap: 10, paddingHorizontal: SPACE.gutter, paddingTop: SPACE.between},
}));

export default Sheet;
