import {useContext} from 'react';
import {ThemeContext} from '../Providers/ThemeProvider';
import type {Theme} from '../styles/Theme';

const useTheme = (): Theme => useContext(ThemeContext);

export default useTheme;
