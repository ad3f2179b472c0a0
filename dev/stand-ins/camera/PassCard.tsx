import type { CSSProperties, ReactElement } from 'react';

import { QrCode } from './QrCode';

/** A printed pass, as the camera would see it. */
export function PassCard({ code }: { code: string }): ReactElement {
  return (
    <div style={styles.card}>
      <div style={styles.header} />
      <QrCode content={code} />
      <div style={styles.caption} />
    </div>
  );
}

const styles = {
  card: {
    flex: '0 1 160px',
    display: 'grid',
    gap: 18,
    padding: '16px 18px 32px',
    borderRadius: 14,
    background: '#CBC7BE',
    boxShadow: '0 12px 32px rgba(0, 0, 0, 0.35)',
    rotate: '-5deg',
  },
  header: { height: 28, borderRadius: 6, background: '#4F5F7D' },
  caption: { width: '70%', height: 10, borderRadius: 5, background: '#8E8E90' },
} satisfies Record<string, CSSProperties>;
