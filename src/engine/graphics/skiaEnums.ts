// Importing these as values would load React Native, which the engine must run without.
import type {
  AlphaType,
  BlendMode,
  ClipOp,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  TileMode,
} from '@shopify/react-native-skia';

export const ALPHA_OPAQUE: AlphaType.Opaque = 1;
export const ALPHA_PREMULTIPLIED: AlphaType.Premul = 2;
export const ALPHA_STRAIGHT: AlphaType.Unpremul = 3;
export const BLEND_SOURCE: BlendMode.Src = 1;
export const BLEND_SOURCE_OVER: BlendMode.SrcOver = 3;
export const BLEND_BEHIND: BlendMode.DstOver = 4;
export const BLEND_COLOR_DODGE: BlendMode.ColorDodge = 18;
export const CLIP_INTERSECT: ClipOp.Intersect = 1;
export const COLOR_RGBA_8888: ColorType.RGBA_8888 = 4;
export const COLOR_GRAY_8: ColorType.Gray_8 = 14;
export const FILTER_NEAREST: FilterMode.Nearest = 0;
export const FILTER_LINEAR: FilterMode.Linear = 1;
export const MIPMAP_NONE: MipmapMode.None = 0;
export const MIPMAP_NEAREST: MipmapMode.Nearest = 1;
export const MIPMAP_LINEAR: MipmapMode.Linear = 2;
export const TILE_CLAMP: TileMode.Clamp = 0;
export const TILE_REPEAT: TileMode.Repeat = 1;
export const FORMAT_JPEG: ImageFormat.JPEG = 3;
export const FORMAT_PNG: ImageFormat.PNG = 4;
