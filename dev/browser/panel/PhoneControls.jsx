import { useEffect, useState } from 'react';
import {
  BILLING_OUTCOMES,
  getBillingOutcome,
  setBillingOutcome,
} from '../../standins/flagBilling.js';
import { OFFLINE_FLAG } from '../connectivity.js';
import { openPhoneStores } from '../phoneStores.js';
import { Switch } from './Switch.jsx';

const OUTCOME_LABELS = {
  succeed: 'Purchases succeed',
  cancel: 'Buyer cancels',
  fail: 'Purchases fail',
  unavailable: 'Store unavailable',
};

// Writes to the phone's storage instead of its window, so the controls work while it is loading.
export function PhoneControls({ phoneName }) {
  const [{ flags, systemStorage }] = useState(() => openPhoneStores(phoneName));
  const [isOffline, setIsOffline] = useState(() => flags.getFlag(OFFLINE_FLAG));
  const [outcome, setOutcome] = useState(BILLING_OUTCOMES[0]);

  useEffect(() => {
    getBillingOutcome(systemStorage).then(setOutcome);
  }, [systemStorage]);

  function changeOffline(value) {
    setIsOffline(value);
    flags.setFlag(OFFLINE_FLAG, value);
  }

  function changeOutcome(event) {
    setOutcome(event.target.value);
    setBillingOutcome(systemStorage, event.target.value);
  }

  return (
    <div className="row" role="group" aria-label={`Phone ${phoneName}`}>
      <strong className="row-text">Phone {phoneName}</strong>
      <select aria-label="Billing outcome" value={outcome} onChange={changeOutcome}>
        {BILLING_OUTCOMES.map(name => (
          <option key={name} value={name}>
            {OUTCOME_LABELS[name]}
          </option>
        ))}
      </select>
      <Switch label="Offline" isOn={isOffline} onChange={changeOffline} />
    </div>
  );
}
