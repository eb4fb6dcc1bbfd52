import {Header} from 'common/Header/Header';
import {Screen} from 'common/Screen/Screen';
import {QueryState} from './QueryState';

/** A `QueryState` for a screen whose header needs the data too. */
export function QueryScreen(queryStateProps) {
  return (
    <Screen>
      <Header />
      <QueryState {...queryStateProps} />
    </Screen>
  );
}
