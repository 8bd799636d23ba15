import 'expo-router/entry';
import { openEarly } from './src/features/startup/use-opening';

openEarly();
