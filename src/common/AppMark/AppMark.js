import Mark from 'assets/mark.svg';

export function AppMark({size = 44}) {
  return <Mark aria-hidden width={size} height={size} />;
}
