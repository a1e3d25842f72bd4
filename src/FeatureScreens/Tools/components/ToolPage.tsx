import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {SPACE} from '../../../styles/Theme';
import Page from '../../../UIElements/Page';
import PageScroll from '../../../UIElements/PageScroll';
import PushedHeader from '../../../UIElements/PushedHeader';

interface ToolPageProps {
  title: string;
  /** A round button at the top right. */
  action?: ReactNode;
  /** Pinned under the header. */
  filters?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** A tool's frame, packed closer than other pages so that one screen holds it. */
const ToolPage = ({
  title,
  action,
  filters,
  footer,
  children,
}: ToolPageProps) => (
  <Page>
    <PushedHeader title={title}>{action}</PushedHeader>
    {filters}
    <PageScroll contentContainerStyle={styles.body}>{children}</PageScroll>
    {footer}
  </Page>
);

const styles = StyleSheet.create({body: {gap: SPACE.card}});

export default ToolPage;
