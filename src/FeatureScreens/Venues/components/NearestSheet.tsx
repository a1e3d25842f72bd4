import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAnimatedReaction, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import useAndroidBack from '../../../Hooks/useAndroidBack';
import {RADIUS, SPACE} from '../../../styles/Theme';
import {themedStyles} from '../../../styles/ThemedStyles';
import Label from '../../../UIElements/Label';
import RoundButton from '../../../UIElements/RoundButton';
import {RAISED, RESTING, SHEET_HEADER, type MapLayout} from '../useMapLayout';

// The sheet takes its handle as a component, and would remount a new one.
const HeaderContext = createContext<ReactNode>(null);
const Handle = () => useContext(HeaderContext);

// The stock background announces itself in English.
const Ground = ({style}: BottomSheetBackgroundProps) => (
  <View style={[style, useStyles().ground]} />
);

interface NearestSheetProps {
  title: string;
  layout: MapLayout;
  /** The first row's id. The list scrolls back up when it changes. */
  first: string | undefined;
  children: ReactNode;
}

const NearestSheet = ({
  title,
  layout: {heights, stop, sheetTop, handleStop},
  first,
  children,
}: NearestSheetProps) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const sheet = useRef<BottomSheet>(null);
  const list = useRef<BottomSheetScrollViewMethods>(null);
  const [firstStop] = useState(stop);
  const raised = stop === RAISED;

  // The sheet's own onChange can miss a drag to the top.
  const index = useSharedValue(stop);
  useAnimatedReaction(
    () => Math.round(index.get()),
    (nearest, before) => {
      if (nearest !== before && nearest >= 0) {
        scheduleOnRN(handleStop, nearest);
      }
    },
  );

  useEffect(() => {
    list.current?.scrollTo({y: 0, animated: false});
  }, [first]);

  const handleToggle = (): void =>
    sheet.current?.snapToIndex(raised ? RESTING : stop + 1);
  useAndroidBack(handleToggle, raised);

  const header = (
    <View style={styles.header}>
      <View style={styles.grip} />
      <View style={styles.heading}>
        <Label variant="barTitle" role="heading" numberOfLines={1}>
          {title}
        </Label>
        <RoundButton
          look="bare"
          icon={raised ? 'chevron-down' : 'chevron-up'}
          label={t(`venues.list.${raised ? 'collapse' : 'expand'}`)}
          onPress={handleToggle}
        />
      </View>
    </View>
  );

  return (
    <HeaderContext value={header}>
      <BottomSheet
        ref={sheet}
        index={firstStop}
        snapPoints={heights}
        enableDynamicSizing={false}
        animateOnMount={false}
        animatedIndex={index}
        animatedPosition={sheetTop}
        handleComponent={Handle}
        backgroundComponent={Ground}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}>
        <BottomSheetScrollView
          ref={list}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
    </HeaderContext>
  );
};

const useStyles = themedStyles(theme => ({
  ground: {
    marginHorizontal: -1,
    backgroundColor: theme.page,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: theme.border,
    pointerEvents: 'none',
  },
  header: {minHeight: SHEET_HEADER},
  grip: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 8,
    borderRadius: 2,
    backgroundColor: theme.neutral.border,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.gutter,
  },
  content: {
    gap: 8,
    paddingHorizontal: SPACE.between,
    paddingBottom: SPACE.card,
  },
}));

export default NearestSheet;
