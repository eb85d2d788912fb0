import {useEffect, useState} from 'react';

const POLL_INTERVAL_MS = 250;

/**
 * Returns the latest JSON-serializable result of `readValue`, which may be asynchronous, or null
 * before the first. The fakes are polled because most have no change event.
 */
export function usePolledValue(readValue) {
  const [json, setJson] = useState('null');

  useEffect(() => {
    async function updateValue() {
      setJson(JSON.stringify(await readValue()));
    }
    updateValue();
    const interval = setInterval(updateValue, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [readValue]);

  return JSON.parse(json);
}
