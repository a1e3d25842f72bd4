import {useState, type ReactNode} from 'react';
import {StyleSheet, View, type ScrollViewProps} from 'react-native';
import useTheme from '../Hooks/useTheme';
import {blend, readableOn} from '../styles/Color';
import Fade from './Fade';
import Icon, {type IconName} from './Icon';
import Label from './Label';
import Page from './Page';
import PageScroll from './PageScroll';
import PushedHeader from './PushedHeader';
import ScreenshotFrame, {SCREENSHOT_CLEARANCE} from './ScreenshotFrame';

const WASH_HEIGHT = 300;
const LONG_TITLE = 60;
// How far down the page the title's first line ends.
const TITLE_FOOT = 74;

interface DetailPageProps {
  /** Of the wash; the accent if left out. */
  color?: string;
  icon: IconName;
  category: string;
  title: string;
  byline?: string;
  /** Round buttons at the top right. */
  actions?: ReactNode;
  /** Pinned at the foot. */
  footer?: ReactNode;
  refreshControl?: ScrollViewProps['refreshControl'];
  children: ReactNode;
}

/** The frame of every Detail screen: wash, heading, sections and screenshot button. */
const DetailPage = ({
  color,
  icon,
  category,
  title,
  byline,
  actions,
  footer,
  refreshControl,
  children,
}: DetailPageProps) => {
  const theme = useTheme();
  const [scrolledAway, setScrolledAway] = useState(false);
  const hue = color ?? theme.accent.solid;
  const wash = blend(hue, theme.page, theme.dark ? 0.32 : 0.24);
  const ink = readableOn(hue, wash);

  return (
    <Page>
      <ScreenshotFrame footer={footer}>
        <Fade color={wash} height={WASH_HEIGHT} />
        <PushedHeader echo={scrolledAway ? title : undefined}>
          {actions}
        </PushedHeader>
        <PageScroll
          scrollEventThrottle={50}
          onScroll={({nativeEvent}) =>
            setScrolledAway(nativeEvent.contentOffset.y > TITLE_FOOT)
          }
          clearance={SCREENSHOT_CLEARANCE}
          refreshControl={refreshControl}>
          <View style={styles.heading}>
            <View style={styles.category}>
              <Icon name={icon} size={16} color={ink} />
              <Label variant="eyebrow" color={ink}>
                {category}
              </Label>
            </View>
            <Label
              variant={title.length > LONG_TITLE ? 'barTitle' : 'pageTitle'}
              role="heading"
              selectable>
              {title}
            </Label>
            {!!byline && (
              <Label color={readableOn(theme.text2, wash)} selectable>
                {byline}
              </Label>
            )}
          </View>
          {children}
        </PageScroll>
      </ScreenshotFrame>
    </Page>
  );
};

const styles = StyleSheet.create({
  heading: {gap: 8, paddingTop: 8},
  category: {flexDirection: 'row', alignItems: 'center', gap: 6},
});

export default DetailPage;
