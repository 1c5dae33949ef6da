import './panel.css';
import { useMutation } from '@tanstack/react-query';
import axios from 'axios';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import markUrl from '../mark.svg';
import { PHONE_NAMES, openPhoneStores, resetPhone } from '../phoneStores.js';
import { Mailbox } from './Mailbox.jsx';
import { ModeratorLogin } from './ModeratorLogin.jsx';
import { PhoneControls } from './PhoneControls.jsx';
import { PhoneFrame, getFrameScale } from './PhoneFrame.jsx';
import { SampleData } from './SampleData.jsx';
import { Section } from './Section.jsx';
import { Switch } from './Switch.jsx';
import { TestLogins } from './TestLogins.jsx';

const MIN_FRAMED_WIDTH = 820;

async function signInPhone({ phoneName, email, password }) {
  const { data } = await axios.post('/auth/login', { email, password });
  await resetPhone(phoneName);
  await openPhoneStores(phoneName).tokenStore.setToken(data.token);
}

export function PreviewPage() {
  const windowSize = useWindowDimensions();
  const [hasSecondPhone, setHasSecondPhone] = useState(false);
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const signIn = useMutation({ mutationFn: signInPhone, onSuccess: () => setIsPanelOpen(false) });

  const isFramed = windowSize.width >= MIN_FRAMED_WIDTH;
  const phoneNames = PHONE_NAMES.slice(0, isFramed && hasSecondPhone ? 2 : 1);
  // The app is unmounted during a sign-in, so it cannot write to the storage being reset.
  const isRunning = phoneName => !(signIn.isPending && signIn.variables.phoneName === phoneName);

  return (
    <div className={isFramed ? 'page framed' : 'page full-screen'}>
      <main style={{ '--scale': getFrameScale(windowSize, phoneNames.length) }}>
        {phoneNames.map(phoneName => (
          <PhoneFrame
            key={phoneName}
            phoneName={phoneName}
            hasInsets={isFramed}
            isRunning={isRunning(phoneName)}
          />
        ))}
      </main>
      <aside className="panel" aria-label="Preview tools" hidden={!isFramed && !isPanelOpen}>
        <header>
          <img src={markUrl} alt="" />
          <h1>Rifqa preview</h1>
          {isFramed && (
            <Switch label="Second phone" isOn={hasSecondPhone} onChange={setHasSecondPhone} />
          )}
        </header>
        <TestLogins phoneNames={phoneNames} signIn={signIn} />
        <Mailbox />
        <Section title="Connection and purchases">
          {phoneNames.filter(isRunning).map(phoneName => (
            <PhoneControls key={phoneName} phoneName={phoneName} />
          ))}
        </Section>
        <SampleData />
        <ModeratorLogin />
      </aside>
      {!isFramed && (
        <button
          className="panel-toggle"
          aria-expanded={isPanelOpen}
          onClick={() => setIsPanelOpen(!isPanelOpen)}
        >
          Tools
        </button>
      )}
    </div>
  );
}
