import type { SkTypefaceFontProvider } from '@shopify/react-native-skia';

import type { EnginePorts } from '@/domain/ports';
import type { Face, Fonts } from '@/domain/ports/fonts';

import { facesFor } from './coverage';

type FontPorts = Pick<EnginePorts, 'fonts' | 'graphics'>;

interface Registry {
  provider: SkTypefaceFontProvider;
  registrations: Map<Face, Promise<void>>;
}

const registries = new WeakMap<Fonts, Registry>();

async function register({ fonts, graphics: { skia } }: FontPorts, registry: Registry, face: Face) {
  try {
    const data = skia.Data.fromBytes(await fonts.load(face));
    const typeface = skia.Typeface.MakeFreeTypeFaceFromData(data);
    if (!typeface) throw new Error(`Skia could not read ${face}`);
    registry.provider.registerFont(typeface, face);
  } catch (error) {
    registry.registrations.delete(face);
    throw error;
  }
}

/** What a Skia Paragraph needs to set a text. A face is loaded at its first use, and then kept. */
export async function loadSkiaFonts(ports: FontPorts, text: string) {
  const registry: Registry = registries.get(ports.fonts) ?? {
    provider: ports.graphics.skia.TypefaceFontProvider.Make(),
    registrations: new Map(),
  };
  registries.set(ports.fonts, registry);
  const { provider, registrations } = registry;
  const fontFamilies = facesFor(text);
  for (const face of fontFamilies) {
    if (!registrations.has(face)) registrations.set(face, register(ports, registry, face));
    await registrations.get(face);
  }
  return { provider, fontFamilies };
}
