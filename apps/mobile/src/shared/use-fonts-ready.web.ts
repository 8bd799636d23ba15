import { useFonts } from 'expo-font';
import bold from '../../assets/fonts/PretendardJP-Bold.otf';
import regular from '../../assets/fonts/PretendardJP-Medium.otf';
import { fontFamily } from './tokens';

export function useFontsReady(): boolean {
  const [loaded, error] = useFonts({ [fontFamily.regular]: regular, [fontFamily.bold]: bold });
  return loaded || error !== null;
}
