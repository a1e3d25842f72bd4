import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {StorageService} from '../StorageService';

export const storageAdapter: StorageService = createAsyncStorage('player');
export const cacheAdapter: StorageService = createAsyncStorage('catalogue');
