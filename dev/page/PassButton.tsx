import type { ReactElement } from 'react';

import { QrCode } from '../stand-ins/camera/QrCode';
import type { PassSummary } from './page-data';

interface PassButtonProps {
  pass: PassSummary;
  isPresented: boolean;
  onClick(): void;
}

export function PassButton({ pass, isPresented, onClick }: PassButtonProps): ReactElement {
  return (
    <button type="button" className="card pass" data-presented={isPresented} onClick={onClick}>
      <span className="qr-code">
        <QrCode content={pass.token} />
      </span>
      <span className="pass-text">
        <span className="verdict" data-verdict={pass.verdict}>
          {pass.verdict}
        </span>
        <b>{pass.name}</b>
        <span>{pass.detail}</span>
        <code>{pass.token}</code>
      </span>
    </button>
  );
}
