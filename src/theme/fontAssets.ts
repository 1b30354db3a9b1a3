import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Fredoka_600SemiBold } from '@expo-google-fonts/fredoka/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';

// Each weight is imported by its own path: the packages' index files would bundle every weight.
export const fontAssets = {
  Fredoka_600SemiBold,
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  ...MaterialCommunityIcons.font,
};
