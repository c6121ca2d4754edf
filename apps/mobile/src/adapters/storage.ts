import type { KeyValueStorage } from '@letterloft/installer';
import AsyncStorage from '@react-native-async-storage/async-storage';

export const storage: KeyValueStorage = AsyncStorage;
