import { withPlugins, type ConfigPlugin } from 'expo/config-plugins';

const FAMILIES = ['Carlito', 'Caladea', 'Arimo', 'Tinos', 'Cousine'];

/**
 * The Word editor thickens and slants these faces, which keeps their widths. Android does that only
 * for a family that is registered at start-up, and shows the system's font for one loaded later.
 */
const withEditorFonts: ConfigPlugin = (config) => {
  const fonts = FAMILIES.map((family) => {
    const fontFamily = `${family}_400Regular`;
    const path = `@expo-google-fonts/${family.toLowerCase()}/400Regular/${fontFamily}.ttf`;
    return { fontFamily, fontDefinitions: [{ path, weight: 400 }] };
  });
  return withPlugins(config, [['expo-font', { android: { fonts } }]]);
};

export default withEditorFonts;
