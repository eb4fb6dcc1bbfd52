import {NavigationContext} from '@react-navigation/native';
import {dequal} from 'dequal';
import {useCallback, useContext, useEffect, useMemo, useState} from 'react';
import {useStore} from './useStore';

const LOADING_STATE = {data: undefined, error: null};

// A query may declare the `recordTypes` that it reads, so that it is not rerun
// after each reading. Raw statements can change any table.
function isAffected({recordTypes}, changes, {hasStatements}) {
  return (
    !recordTypes ||
    hasStatements ||
    changes.some(({type}) => recordTypes.includes(type))
  );
}

/**
 * Runs `query(store, ...args)`, and again after each write. `query` is a stable
 * function and `args` are JSON values. When `args` change, `data` keeps the
 * previous result until the next one arrives.
 */
export function useStoreQuery(query, ...args) {
  const store = useStore();
  // Undefined outside the navigator, where the query is always kept current.
  const navigation = useContext(NavigationContext);
  const [state, setState] = useState(LOADING_STATE);
  const [reloadCount, setReloadCount] = useState(0);
  const argsJson = JSON.stringify(args);

  useEffect(() => {
    let runCount = 0;
    let isStale = false;
    let lastOutcome;

    async function runQuery() {
      isStale = false;
      runCount += 1;
      const runNumber = runCount;
      const outcome = await query(store, ...JSON.parse(argsJson)).then(
        data => ({data, error: null}),
        error => ({error}),
      );
      // An equal result keeps its identity, so that nothing re-renders.
      if (runNumber === runCount && !dequal(outcome, lastOutcome)) {
        lastOutcome = outcome;
        setState(previous => ({...previous, ...outcome}));
      }
    }

    // A covered screen waits for focus, so that it does not slow down a reading.
    function runIfVisible() {
      if (isStale && (!navigation || navigation.isFocused())) {
        runQuery();
      }
    }

    const unsubscribeFromStore = store.subscribe((changes, details) => {
      isStale ||= isAffected(query, changes, details);
      runIfVisible();
    });
    const unsubscribeFromFocus = navigation?.addListener('focus', runIfVisible);
    runQuery();

    return () => {
      runCount += 1;
      unsubscribeFromStore();
      unsubscribeFromFocus?.();
    };
  }, [store, navigation, query, argsJson, reloadCount]);

  const reload = useCallback(() => setReloadCount(count => count + 1), []);
  return useMemo(
    () => ({...state, isLoading: state === LOADING_STATE, reload}),
    [state, reload],
  );
}
