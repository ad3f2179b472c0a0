import { useEffect, useRef, useState, type ReactElement } from 'react';

import { createCameraMessage } from '../stand-ins/camera/protocol';
import { CopyButton } from './CopyButton';
import { MailedCodes } from './MailedCodes';
import type { PageData, PassSummary } from './page-data';
import { PassButton } from './PassButton';

const PRESENTATION_DURATION_MS = 1500;

export function DevPage(props: PageData): ReactElement {
  const { previewUrl, eventName, zoneName, guards, featuredPasses, attendeePasses } = props;
  const previewRef = useRef<HTMLIFrameElement>(null);
  const [presentedPass, setPresentedPass] = useState<PassSummary | null>(null);
  const [attendeeIndex, setAttendeeIndex] = useState(0);
  const nextAttendeePass = attendeePasses[attendeeIndex % attendeePasses.length];

  useEffect(() => {
    if (!presentedPass) return undefined;
    const setCodesInView = (codes: string[]): void =>
      previewRef.current?.contentWindow?.postMessage(createCameraMessage({ codes }), previewUrl);

    setCodesInView([presentedPass.token]);
    const timer = setTimeout(() => setPresentedPass(null), PRESENTATION_DURATION_MS);
    return () => {
      clearTimeout(timer);
      setCodesInView([]);
    };
  }, [presentedPass, previewUrl]);

  return (
    <main>
      <div className="tools">
        <header>
          <img src="/assets/images/mark.svg" alt="" width={40} height={40} />
          <h1>
            Gatepost <span>development</span>
          </h1>
        </header>

        <div className="sign-in">
          <section>
            <h2>1. Sign in with a test login</h2>
            <ul className="card">
              {guards.map(({ email, password, description }) => (
                <li key={email}>
                  <span className="row-label">{description}</span>
                  <CopyButton text={email} />
                  <CopyButton text={password} />
                </li>
              ))}
            </ul>
          </section>
          <section>
            <h2>2. Enter the mailed code</h2>
            <MailedCodes />
          </section>
        </div>

        <section>
          <h2>3. Show a pass to the camera</h2>
          <p>
            Choose <b>{eventName}</b> and <b>{zoneName}</b>, then click a pass. For a phone, hover
            over one.
          </p>
          <div className="passes">
            {featuredPasses.map((pass) => (
              <PassButton
                key={pass.token}
                pass={pass}
                isPresented={pass === presentedPass}
                onClick={() => setPresentedPass(pass)}
              />
            ))}
            {nextAttendeePass && (
              <PassButton
                pass={{ ...nextAttendeePass, detail: 'A new attendee each click' }}
                isPresented={presentedPass !== null && attendeePasses.includes(presentedPass)}
                onClick={() => {
                  setPresentedPass(nextAttendeePass);
                  setAttendeeIndex(attendeeIndex + 1);
                }}
              />
            )}
          </div>
        </section>

        <footer>Portraits: Open Peeps by Pablo Stanley, CC0. All names are invented.</footer>
      </div>

      <iframe ref={previewRef} title="Gatepost preview" src={previewUrl} allow="camera; autoplay" />
    </main>
  );
}
