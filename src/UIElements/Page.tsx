import type {ReactNode} from 'react';
import {KeyboardAvoidingView} from 'react-native';
import {themedStyles} from '../styles/ThemedStyles';

interface PageProps {
  children: ReactNode;
}

/** A screen's ground. It shrinks above the keyboard, edge to edge on Android too. */
const Page = ({children}: PageProps) => (
  <KeyboardAvoidingView behavior="padding" style={useStyles().page}>
    {children}
  </KeyboardAvoidingView>
);

const useStyles = themedStyles(theme => ({
  page: {flex: 1, backgroundColor: theme.page},
}));

export default Page;
