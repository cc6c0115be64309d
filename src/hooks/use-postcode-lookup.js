import { useRef, useState } from 'react';
import { lookUpConstituency } from '@/services/postcode-lookup';
import { useRuntime } from './use-runtime';

/**
 * Returns `{ lookup, submitPostcode, setLookup }`, where `lookup` is null or the result of lookUpConstituency.
 * It bypasses the query cache, which would retain the postcode. setLookup discards a request in progress.
 */
export function usePostcodeLookup() {
  const runtime = useRuntime();
  const [lookup, setLookupState] = useState(null);
  const requestCountRef = useRef(0);

  function setLookup(nextLookup) {
    requestCountRef.current += 1;
    setLookupState(nextLookup);
  }

  async function submitPostcode(postcode) {
    setLookup(null);
    const requestNumber = requestCountRef.current;
    const result = await lookUpConstituency(runtime, postcode);
    if (requestNumber === requestCountRef.current) setLookupState(result);
  }

  return { lookup, submitPostcode, setLookup };
}
