import type { SystemTheme } from '@/domain/ports/system';

export const browserTheme: SystemTheme = {
  match(choice, pageColor) {
    const style = document.getElementById('root')?.style;
    style?.setProperty('color-scheme', choice === 'system' ? 'light dark' : choice);
    style?.setProperty('background-color', pageColor);
  },
};
