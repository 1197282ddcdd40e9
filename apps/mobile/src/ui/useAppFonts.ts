import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Oswald_600SemiBold } from '@expo-google-fonts/oswald/600SemiBold';
import { Righteous_400Regular } from '@expo-google-fonts/righteous/400Regular';
import { useFonts } from 'expo-font';

import { fonts } from './tokens';

/** Returns true once loading has ended. After a failure, text uses the system font. */
export function useAppFonts(): boolean {
  const [areLoaded, error] = useFonts({
    [fonts.display]: Fraunces_600SemiBold,
    [fonts.medium]: Figtree_500Medium,
    [fonts.bold]: Figtree_700Bold,
    [fonts.extraBold]: Figtree_800ExtraBold,
    [fonts.condensed]: Oswald_600SemiBold,
    [fonts.geometric]: Righteous_400Regular,
  });
  return areLoaded || error !== null;
}
