import {showSystemDialog} from './showSystemDialog';

/** Resolves whether the user allowed camera access. */
export async function presentSystemSettings() {
  const choice = await showSystemDialog({
    label: 'System settings',
    className: 'system-sheet',
    content: (
      <>
        <header>
          <div>
            <strong>System settings</strong>
            <small>A phone opens its settings page for Mullion here.</small>
          </div>
        </header>
        <button value="allow" className="system-primary">
          Allow camera
        </button>
        <button>Return to Mullion</button>
      </>
    ),
  });
  return choice === 'allow';
}
