import {createContext, useContext} from 'react';
import type {Services} from '../../services/Services';

const ServicesContext = createContext<Services | null>(null);

export const useServices = (): Services => useContext(ServicesContext)!;

export default ServicesContext.Provider;
