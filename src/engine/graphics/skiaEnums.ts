// Importing these as values would load React Native, which the engine must run without.
import type {
  AlphaType,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
} from '@shopify/react-native-skia';

export const ALPHA_OPAQUE: AlphaType.Opaque = 1;
export const ALPHA_PREMULTIPLIED: AlphaType.Premul = 2;
export const COLOR_RGBA_8888: ColorType.RGBA_8888 = 4;
export const FILTER_LINEAR: FilterMode.Linear = 1;
export const MIPMAP_LINEAR: MipmapMode.Linear = 2;
export const FORMAT_JPEG: ImageFormat.JPEG = 3;
export const FORMAT_PNG: ImageFormat.PNG = 4;
