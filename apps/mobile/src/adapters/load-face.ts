import { loadAsync } from 'expo-font';
import type { Ports } from '../state/ports';

export const loadFace: Ports['loadFace'] = loadAsync;
