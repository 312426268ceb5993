import { useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';

// Each step is a screen with its own address. So Back returns to options whose address knows nothing
// of what she changed with the times. Rewriting it as Back arrives would make the router lose its
// place in the browser's history, so those changes lie over it until she next touches the step.

type Carried = Record<string, string | undefined>;

let atTheTimes: Carried | undefined;

/** For the step of the times: what Back is to bring to the options. */
export function useRememberForBack(choices: Carried): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) atTheTimes = choices;
  });
}

interface CarriedBack {
  carried: Carried | undefined;
  /** Call it as the options lead on to the times. */
  expect: () => void;
  /** Call it once they are in the address. */
  forget: () => void;
}

export function useCarriedBack(): CarriedBack {
  const [carried, setCarried] = useState<Carried>();
  const isExpected = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (isExpected.current) setCarried(atTheTimes);
      isExpected.current = false;
    }, []),
  );
  return {
    carried,
    expect: () => (isExpected.current = true),
    forget: () => setCarried(undefined),
  };
}
