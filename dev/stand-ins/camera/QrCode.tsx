import { create as createQrCode } from 'qrcode';
import type { ReactElement } from 'react';

/** Fills the width of its parent, which must provide the light margin that a decoder needs. */
export function QrCode({ content }: { content: string }): ReactElement {
  const { size, data } = createQrCode(content, { errorCorrectionLevel: 'L' }).modules;
  const path = Array.from(data, (isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  ).join('');

  return (
    <svg aria-hidden viewBox={`0 0 ${size} ${size}`} width="100%" display="block">
      <path d={path} />
    </svg>
  );
}
