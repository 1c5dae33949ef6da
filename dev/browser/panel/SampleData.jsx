import { useMutation } from '@tanstack/react-query';
import axios from 'axios';
import { useState } from 'react';
import { searchCities } from '../../../src/features/cities/searchCities.js';
import { clearReceipt } from '../../standins/flagBilling.js';
import { openPhoneStores, PHONE_NAMES } from '../phoneStores.js';
import { Section } from './Section.jsx';

async function expirePremium() {
  // A phone that kept its receipt would restore the subscription.
  await Promise.all(PHONE_NAMES.map(name => clearReceipt(openPhoneStores(name).systemStorage)));
  await axios.post('/dev/lapse-premium', {});
}

export function SampleData() {
  const [query, setQuery] = useState('');
  const seed = useMutation({
    mutationFn: async city => (await axios.post('/dev/seed', { city })).data,
  });
  const lapse = useMutation({ mutationFn: expirePremium });

  function seedCity(city) {
    setQuery('');
    seed.mutate(city);
  }

  return (
    <Section title="Sample data" error={seed.error ?? lapse.error}>
      <div className="row">
        <div className="row-text">
          <label htmlFor="seed-city">
            <strong>Seed people near any city</strong>
          </label>
          <input
            id="seed-city"
            type="search"
            placeholder="Search for a city"
            autoComplete="off"
            value={query}
            disabled={seed.isPending}
            onChange={event => setQuery(event.target.value)}
          />
          <small role="status">
            {seed.isPending && `Adding people near ${seed.variables.name}…`}
            {seed.isSuccess &&
              `Added ${seed.data.profileCount} people near ${seed.variables.name}.`}
          </small>
        </div>
      </div>
      <div className="scroll-list">
        {searchCities(query).map(city => (
          <button className="row" key={city.id} onClick={() => seedCity(city)}>
            <span className="row-text">{city.name}</span>
            <small>{[city.region, city.country].filter(Boolean).join(', ')}</small>
          </button>
        ))}
      </div>
      <div className="row">
        <small className="row-text" role="status">
          {lapse.isSuccess ? 'Premium has lapsed.' : 'See what happens when a plan ends.'}
        </small>
        <button className="action" disabled={lapse.isPending} onClick={() => lapse.mutate()}>
          Lapse Premium
        </button>
      </div>
    </Section>
  );
}
