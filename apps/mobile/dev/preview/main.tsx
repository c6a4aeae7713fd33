import { createRoot } from 'react-dom/client';
import { FONT_FAMILIES } from '../../src/theme/tokens';
import { DesktopFrame } from './DesktopFrame';

const isDesktop =
  window.top === window && matchMedia('(pointer: fine) and (min-width: 720px)').matches;

await Promise.all(
  Object.values(FONT_FAMILIES).map(async family => {
    document.fonts.add(await new FontFace(family, `url(/${family}.ttf)`).load());
  }),
);

const root = createRoot(document.getElementById('root')!);
if (isDesktop) {
  root.render(<DesktopFrame />);
} else {
  const { createPreviewApp } = await import('./createPreviewApp');
  root.render(await createPreviewApp());
}
